import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import type { PeriodState } from '@/shared/api';
import { Badge } from '@/shared/components/ui';

export function PeriodBadge({ state }: { state: PeriodState }) {
  const { t } = useTranslation('billing');
  return state === 'closed' ? (
    <Badge tone="success" icon={Lock} label={t('states.closed')} />
  ) : (
    <Badge label={t('states.open')} />
  );
}
