import { useTranslation } from 'react-i18next';

import { getOccupancyTone } from '@/features/desk/lib/occupancy-tone';
import { Badge } from '@/shared/components/ui';
import { useOccupancy } from '@/store';

export function OccupancyBadge() {
  const { t } = useTranslation('visits');
  const { occupied, capacity } = useOccupancy();
  const tone = getOccupancyTone(occupied, capacity);
  return <Badge tone={tone} label={t('occupancy', { occupied, capacity })} />;
}
