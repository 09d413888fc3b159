import { z } from 'zod';

import type {
  CurrentUser,
  Flight,
  Lounge,
  PolicyContract,
  PolicyPartner,
  PolicyVoucher,
  Visit,
} from '@/shared/api';

/**
 * A schema for a generated API type. It checks the fields that the tablet computes with and
 * passes the value through unchanged, so the API's types are not declared a second time.
 */
export function createApiSchema<Value>(shape: Partial<Record<keyof Value, z.ZodType>>) {
  const checkedFields = z.object(shape);
  return z.custom<Value>((value) => checkedFields.safeParse(value).success);
}

export const instantSchema = z.iso.datetime({ offset: true });

const textListSchema = z.array(z.string());

export const userSchema = createApiSchema<CurrentUser>({
  id: z.string(),
  name: z.string(),
  role: z.enum(['agent', 'supervisor', 'admin']),
  loungeIds: textListSchema,
});

const loungeSchema = createApiSchema<Lounge>({
  id: z.string(),
  name: z.string(),
  airportIata: z.string(),
  capacity: z.number(),
  timezone: z.string(),
});

export const loungesStateSchema = z.object({
  lounges: z.array(loungeSchema),
  selectedLoungeId: z.string().nullable(),
  cachedLoungeId: z.string().nullable(),
});

const partnerSchema = createApiSchema<PolicyPartner>({
  id: z.string(),
  name: z.string(),
  code: z.string(),
  colour: z.string(),
  active: z.boolean(),
  carrierAliases: textListSchema,
  cardPrefixes: textListSchema,
});

const contractSchema = createApiSchema<PolicyContract>({
  id: z.string(),
  partnerId: z.string(),
  loungeIds: textListSchema,
  validFrom: z.string(),
  validTo: z.string(),
  docTypes: textListSchema,
  cabins: textListSchema,
  tiers: textListSchema,
  guestAllowance: z.number(),
  maxStayH: z.number(),
});

const voucherSchema = createApiSchema<PolicyVoucher>({
  partnerId: z.string(),
  codeHash: z.string(),
  validFrom: z.string(),
  validTo: z.string(),
  usesLeft: z.number(),
});

export const partnersSchema = z.record(z.string(), partnerSchema);
export const contractsSchema = z.record(z.string(), contractSchema);
export const voucherChunkSchema = z.record(z.string(), voucherSchema);
export const maxUsesLeftSchema = z.record(z.string(), z.number());

export const policyCheckpointSchema = z.object({
  cursor: z.string().nullable(),
  syncedAt: instantSchema.nullable(),
  voucherChunkKeys: textListSchema,
});

const flightSchema = createApiSchema<Flight>({
  flightNo: z.string(),
  date: z.string(),
  status: z.string(),
  sched: instantSchema,
  estimated: instantSchema.nullable(),
  fetchedAt: instantSchema,
});

const flightChangesSchema = z.object({
  timeChangedAt: instantSchema.optional(),
  statusChangedAt: instantSchema.optional(),
  gateChangedAt: instantSchema.optional(),
  previousGate: z.string().nullish(),
});

export const flightsStateSchema = z.object({
  changesByKey: z.record(z.string(), flightChangesSchema).default({}),
  flightsByKey: z.record(z.string(), flightSchema),
  refreshedAt: instantSchema.nullable(),
  requestedAt: instantSchema.nullable(),
});

export const visitSchema = createApiSchema<Visit>({
  id: z.string(),
  loungeId: z.string(),
  docNumber: z.string(),
  customerName: z.string(),
  guestsFree: z.number(),
  guestsPaid: z.number(),
  state: z.string(),
  checkInAt: instantSchema,
  stayUntil: instantSchema,
  lastEntryAt: instantSchema,
  revision: z.number(),
});

export const visitChunkSchema = z.record(z.string(), visitSchema);
