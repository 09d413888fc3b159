/** Guest allowance and capacity. They also apply to an added guest and to re-entry. */
import type { Party, Reason } from './types';

export function getPartySize(party: Party): number {
  return 1 + party.guestsFree + party.guestsPaid;
}

export function checkGuestAllowance(guestsFree: number, guestAllowance: number): Reason | null {
  return guestsFree > guestAllowance ? 'guestAllowanceExceeded' : null;
}

export function checkCapacity(
  occupancy: number,
  arrivingCount: number,
  capacity: number,
): Reason | null {
  return occupancy + arrivingCount > capacity ? 'loungeFull' : null;
}
