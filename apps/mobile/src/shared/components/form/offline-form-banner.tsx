import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/shared/components/ui';
import { useIsConnected } from '@/shared/platform';

/** Warns, while the device is offline, on a form whose request is never queued. */
export function OfflineFormBanner() {
  const { t } = useTranslation('common');
  if (useIsConnected()) return null;
  return <Banner tone="warning" icon={WifiOff} message={t('offline.form')} />;
}
