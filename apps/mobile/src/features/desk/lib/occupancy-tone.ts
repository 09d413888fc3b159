import { getOccupancyLevel } from '@/domain/occupancy';

const LEVEL_TONES = { normal: 'success', busy: 'warning', full: 'danger' } as const;

export function getOccupancyTone(occupied: number, capacity: number) {
  return LEVEL_TONES[getOccupancyLevel(occupied, capacity)];
}
