import type {
  CurrentUser,
  Flight,
  Lounge,
  PolicyContract,
  PolicyPartner,
  PolicyVoucher,
  Visit,
} from '@/shared/api';
import { getLocalDate } from '@/domain/local-time';
import { hashVoucherCode } from '@/domain/normalization';

export const USER_ID = '0a000000-0000-4000-8000-000000000001';
export const LOUNGE_ID = '0b000000-0000-4000-8000-000000000001';
export const PARTNER_ID = '0c000000-0000-4000-8000-000000000001';
export const CONTRACT_ID = '0d000000-0000-4000-8000-000000000001';

const LOUNGE_TIME_ZONE = 'Europe/London';

let idCount = 0;

/** Unique UUIDs whose first two digits vary, as those of random ones do. */
export function generateTestId(): string {
  idCount += 1;
  const prefix = (idCount % 256).toString(16).padStart(2, '0');
  return `${prefix}ffffff-0000-4000-8000-${idCount.toString(16).padStart(12, '0')}`;
}

export function getInstantFromNow(minutes: number): string {
  return new Date(Date.now() + minutes * 60_000).toISOString();
}

export function buildUser(overrides: Partial<CurrentUser> = {}): CurrentUser {
  return {
    id: USER_ID,
    email: 'elena.rossi@example.com',
    name: 'Elena Rossi',
    role: 'agent',
    loungeIds: [LOUNGE_ID],
    ...overrides,
  };
}

export function buildLounge(overrides: Partial<Lounge> = {}): Lounge {
  return {
    id: LOUNGE_ID,
    name: 'Skyline Lounge',
    airportIata: 'LHR',
    terminal: 'Terminal 2',
    capacity: 50,
    lat: 51.47,
    lng: -0.45,
    radiusM: 500,
    timezone: LOUNGE_TIME_ZONE,
    ...overrides,
  };
}

export function buildPartner(overrides: Partial<PolicyPartner> = {}): PolicyPartner {
  return {
    id: PARTNER_ID,
    name: 'Aurora Air',
    code: 'A7',
    colour: '#0e7490',
    kind: 'airline',
    active: true,
    carrierAliases: [],
    cardPrefixes: [],
    ...overrides,
  };
}

export function buildContract(overrides: Partial<PolicyContract> = {}): PolicyContract {
  return {
    id: CONTRACT_ID,
    name: 'Business',
    partnerId: PARTNER_ID,
    loungeIds: [LOUNGE_ID],
    validFrom: '2000-01-01',
    validTo: '2099-12-31',
    docTypes: ['boardingPass'],
    cabins: ['J', 'C'],
    tiers: [],
    guestAllowance: 1,
    guestFee: '25.00',
    visitRate: '40.00',
    currency: 'GBP',
    maxStayH: 3,
    nextDayCutoffTime: null,
    status: 'active',
    ...overrides,
  };
}

/** `code` sets `codeHash`. */
export function buildVoucher({
  code = 'HALOSINGLE',
  ...overrides
}: Partial<PolicyVoucher> & { code?: string } = {}): PolicyVoucher {
  return {
    id: generateTestId(),
    partnerId: PARTNER_ID,
    codeHash: hashVoucherCode(code),
    validFrom: '2000-01-01',
    validTo: '2099-12-31',
    usesLeft: 1,
    status: 'issued',
    ...overrides,
  };
}

export function buildFlight(overrides: Partial<Flight> = {}): Flight {
  return {
    flightNo: 'A7412',
    date: getLocalDate(Date.now(), LOUNGE_TIME_ZONE),
    fromAirport: 'LHR',
    toAirport: 'JFK',
    status: 'scheduled',
    sched: getInstantFromNow(120),
    estimated: null,
    gate: 'B32',
    fetchedAt: getInstantFromNow(0),
    ...overrides,
  };
}

/** An open visit that began 10 minutes ago, on the flight of `buildFlight`. */
export function buildVisit(overrides: Partial<Visit> = {}): Visit {
  const checkInAt = overrides.checkInAt ?? getInstantFromNow(-10);
  return {
    id: generateTestId(),
    loungeId: LOUNGE_ID,
    partnerId: PARTNER_ID,
    contractId: CONTRACT_ID,
    docType: 'boardingPass',
    carrier: 'A7',
    docNumber: 'K7Q2ZP',
    customerName: 'FERREIRA/ISABEL MRS',
    flightNo: 'A7412',
    flightDate: getLocalDate(Date.now(), LOUNGE_TIME_ZONE),
    fromAirport: 'LHR',
    toAirport: 'JFK',
    cabin: 'J',
    seat: '4A',
    tier: null,
    sequenceNumber: null,
    frequentFlyerCarrier: null,
    frequentFlyerNumber: null,
    guestsFree: 0,
    guestsPaid: 0,
    guestFeeType: null,
    guestAllowance: 1,
    verdict: 'admitted',
    reasons: [],
    overrideReason: null,
    agentId: USER_ID,
    approverId: null,
    checkInAt,
    receivedAt: checkInAt,
    lastEntryAt: checkInAt,
    stayUntil: new Date(Date.parse(checkInAt) + 3 * 3_600_000).toISOString(),
    checkOutAt: null,
    state: 'open',
    source: 'camera',
    capturedOffline: false,
    flagged: false,
    flagReasons: [],
    voidedAt: null,
    voidReason: null,
    revision: 1,
    ...overrides,
  };
}
