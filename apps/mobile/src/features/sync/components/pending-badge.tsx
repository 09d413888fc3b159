import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/shared/components/ui';

/** Marks a visit with a write that has not reached the server. */
export function PendingBadge() {
  const { t } = useTranslation('sync');
  return <Badge tone="warning" icon={CloudUpload} label={t('pendingBadge')} />;
}
