import { useTranslation } from 'react-i18next';

import { getOccupancyLevel } from '@/domain/occupancy';
import { LEVEL_TONES } from '@/features/desk/components/occupancy-summary';
import { Badge } from '@/shared/components/ui';
import { useOccupancy } from '@/store';

export function OccupancyBadge() {
  const { t } = useTranslation('visits');
  const { occupied, capacity } = useOccupancy();
  const tone = LEVEL_TONES[getOccupancyLevel(occupied, capacity)];
  return <Badge tone={tone} label={t('occupancy', { occupied, capacity })} />;
}
