import { useTranslation } from 'react-i18next';

import { Badge } from '@/shared/components/ui';

export function ExpiryBadge({ dayCount }: { dayCount: number }) {
  const { t } = useTranslation('partners');
  const label = dayCount === 0 ? t('expiry.today') : t('expiry.inDays', { count: dayCount });
  return <Badge tone="warning" label={label} />;
}
