import type { TrafficHour, TrafficReport } from '@/shared/api';
import { buildPartner } from '@/store/testing';

/** The hours of 11 May 2027 in UTC, empty except for `overridesByIndex`. */
export function buildHours(overridesByIndex: Record<number, Partial<TrafficHour>>): TrafficHour[] {
  return Array.from({ length: 24 }, (_, index) => ({
    startsAt: new Date(Date.UTC(2027, 4, 11, index)).toISOString(),
    admissionCount: 0,
    guestCount: 0,
    refusalCount: 0,
    peakOccupancy: 0,
    ...overridesByIndex[index],
  }));
}

export function buildTrafficReport(overrides: Partial<TrafficReport> = {}): TrafficReport {
  return {
    day: '2027-05-11',
    capacity: 50,
    admissionCount: 40,
    guestCount: 3,
    refusalCount: 2,
    peakOccupancy: 33,
    previousWeekAdmissionCount: 32,
    hours: buildHours({
      8: { admissionCount: 30, guestCount: 3, peakOccupancy: 33 },
      9: { admissionCount: 10, refusalCount: 2, peakOccupancy: 21 },
    }),
    partners: [
      { partner: buildPartner(), admissionCount: 30 },
      { partner: null, admissionCount: 10 },
    ],
    refusals: [{ reason: 'wrongAirport', refusalCount: 2 }],
    agents: [
      {
        id: 'agent-1',
        name: 'Elena Rossi',
        admissionCount: 40,
        overrideCount: 2,
        manualEntryCount: 5,
        deskFees: [{ amount: '50.00', currency: 'GBP' }],
      },
    ],
    ...overrides,
  };
}
