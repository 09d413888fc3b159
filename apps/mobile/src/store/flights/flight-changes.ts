import { getDepartureTime } from '@/domain/flight-rules';
import type { Flight } from '@/shared/api';

/** When each detail of a flight last changed. A detail that has not changed is absent. */
export interface FlightChanges {
  timeChangedAt?: string;
  statusChangedAt?: string;
  gateChangedAt?: string;
  previousGate?: string | null;
}

export function compareFlights(previous: Flight, current: Flight): FlightChanges {
  const changes: FlightChanges = {};
  if (getDepartureTime(previous) !== getDepartureTime(current)) {
    changes.timeChangedAt = current.fetchedAt;
  }
  if (previous.status !== current.status) changes.statusChangedAt = current.fetchedAt;
  if (previous.gate !== current.gate) {
    changes.gateChangedAt = current.fetchedAt;
    changes.previousGate = previous.gate;
  }
  return changes;
}
