import { usePathname } from 'expo-router';

import { useLayout } from '@/shared/lib/use-layout';

import { useCanAccess } from './access';
import { type Destination, DESTINATIONS, MORE_DESTINATION } from './destinations';

const RAIL_CAPACITY = 9;
const TAB_BAR_CAPACITY = 5;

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
  // The rail's avatar opens Settings.
  const listed = available.filter(({ name }) => !isTablet || name !== 'settings');
  const capacity = isTablet ? RAIL_CAPACITY : TAB_BAR_CAPACITY;

  if (listed.length <= capacity) return { barDestinations: listed, overflowDestinations: [] };
  return {
    barDestinations: [...listed.slice(0, capacity - 1), MORE_DESTINATION],
    overflowDestinations: listed.slice(capacity - 1),
  };
}

/** Returns the name of the navigation item that the current screen belongs to. */
export function useActiveItemName(): string {
  const { overflowDestinations } = useDestinations();
  const [, firstSegment = ''] = usePathname().split('/');
  const name = PARENT_DESTINATIONS[firstSegment] ?? firstSegment;
  return overflowDestinations.some((destination) => destination.name === name) ? 'more' : name;
}
