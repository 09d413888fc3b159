import { useTranslation } from 'react-i18next';

import { getOccupancyLevel } from '@/domain/occupancy';
import { Badge } from '@/shared/components/ui';
import { useOccupancy } from '@/store';

const LEVEL_TONES = { normal: 'success', busy: 'warning', full: 'danger' } as const;

export function OccupancyBadge() {
  const { t } = useTranslation('visits');
  const { occupied, capacity } = useOccupancy();
  const tone = LEVEL_TONES[getOccupancyLevel(occupied, capacity)];
  return <Badge tone={tone} label={t('occupancy', { occupied, capacity })} />;
}
