import { usePathname } from 'expo-router';

import { useLayout } from '@/shared/lib/use-layout';

import { useCanAccess } from './access';
import { type Destination, DESTINATIONS, MORE_DESTINATION } from './destinations';

const RAIL_CAPACITY = 8;
const TAB_BAR_CAPACITY = 4;

/** The destination that is highlighted while a pushed screen is open, by first path segment. */
const PARENT_DESTINATIONS: Record<string, Destination['name']> = {
  'manual-entry': 'desk',
  visits: 'search',
  contracts: 'partners',
};

/** Splits the user's destinations between the rail or tab bar and the More screen. */
export function useDestinations() {
  const canAccess = useCanAccess();
  const { isTablet } = useLayout();

  // Desk stays listed without a lounge: its guard then leads to Lounge Select.
  const available = DESTINATIONS.filter(({ name, access }) => name === 'desk' || canAccess(access));
  const primary = available
    .filter(({ group }) => group !== 'device')
    .slice(0, isTablet ? RAIL_CAPACITY : TAB_BAR_CAPACITY);

  return {
    barDestinations: [...primary, MORE_DESTINATION],
    overflowDestinations: available.filter((destination) => !primary.includes(destination)),
  };
}

export function useActiveDestinationName(barDestinations: Destination[]): Destination['name'] {
  const [, firstSegment = ''] = usePathname().split('/');
  const name = PARENT_DESTINATIONS[firstSegment] ?? firstSegment;
  return barDestinations.find((destination) => destination.name === name)?.name ?? 'more';
}
