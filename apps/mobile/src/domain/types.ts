/**
 * Inputs and output of the admission rules. `apps/api/src/loungeway/admission` implements the
 * same rules. Days are `YYYY-MM-DD`, stored instants are ISO strings and `now` is epoch
 * milliseconds.
 */

export const REASONS = [
  'noContract',
  'docTypeNotAccepted',
  'cabinOrTierNotEligible',
  'wrongAirport',
  'flightNotToday',
  'flightDeparted',
  'departsTooSoon',
  'duplicate',
  'voucherUnknown',
  'voucherVoid',
  'voucherNotYetValid',
  'voucherExpired',
  'voucherUsedUp',
  'guestAllowanceExceeded',
  'loungeFull',
] as const;
export type Reason = (typeof REASONS)[number];

export const DOC_TYPES = ['boardingPass', 'loyaltyCard', 'membership', 'voucher'] as const;
export type DocType = (typeof DOC_TYPES)[number];

export type AccessDocument = {
  docType: DocType;
  docNumber: string;
  customerName: string;
  flightDate: string;
  partnerId: string | null;
  carrier: string | null;
  flightNo: string | null;
  fromAirport: string | null;
  toAirport: string | null;
  cabin: string | null;
  seat: string | null;
  tier: string | null;
  sequenceNumber: string | null;
  frequentFlyerCarrier: string | null;
  frequentFlyerNumber: string | null;
};

/** A document that the agent has to complete in Manual Entry. */
export type DocumentDraft = Partial<AccessDocument>;

export type Party = { guestsFree: number; guestsPaid: number };

export type LoungeFacts = {
  id: string;
  airportIata: string;
  timezone: string;
  capacity: number;
};

/** An instant and its date in the lounge, which is slow to compute. */
export type LoungeTime = { now: number; today: string };

export type PartnerFacts = {
  id: string;
  code: string;
  kind: string;
  active: boolean;
  carrierAliases: readonly string[];
  cardPrefixes: readonly string[];
};

export type ContractFacts = {
  id: string;
  partnerId: string;
  loungeIds: readonly string[];
  status: string;
  validFrom: string;
  validTo: string;
  docTypes: readonly DocType[];
  cabins: readonly string[];
  tiers: readonly string[];
  guestAllowance: number;
  visitRate: string;
  maxStayH: number;
  nextDayCutoffTime: string | null;
};

export type VoucherFacts = {
  partnerId: string;
  status: string;
  validFrom: string;
  validTo: string;
  usesLeft: number;
};

export type FlightFacts = {
  status: string;
  sched: string;
  estimated: string | null;
};

/** The fields of a stored visit that the duplicate rule reads. */
export type PriorVisit = {
  id: string;
  loungeId: string;
  partnerId: string | null;
  docType: DocType;
  docNumber: string;
  customerName: string;
  flightNo: string | null;
  flightDate: string;
  sequenceNumber: string | null;
  state: string;
  voidedAt: string | null;
  checkInAt: string;
  stayUntil: string;
};

/** The fields of a stored visit that occupancy reads. */
export type Stay = Party & {
  state: string;
  voidedAt: string | null;
  stayUntil: string;
  lastEntryAt: string;
};

/** Everything a verdict depends on. The arrays may contain unrelated items. */
export type AdmissionContext = {
  lounge: LoungeFacts;
  partners: readonly PartnerFacts[];
  contracts: readonly ContractFacts[];
  voucher: VoucherFacts | null;
  flight: FlightFacts | null;
  priorVisits: readonly PriorVisit[];
  occupancy: number;
};

export type Evaluation = {
  verdict: 'admit' | 'refuse';
  reasons: Reason[];
  /** The contract to bill; on a refusal, the candidate with the fewest reasons. */
  contract: ContractFacts | null;
  partnerId: string | null;
  guestAllowance: number;
  tierOptions: string[];
  duplicate: PriorVisit | null;
  canReenter: boolean;
  stayUntil: number;
};
