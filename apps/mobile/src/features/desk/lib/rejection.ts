import { z } from 'zod';

import { type Reason, REASONS } from '@/domain/types';
import type { ApiError } from '@/shared/api';

const conflictSchema = z.object({
  reasons: z.array(z.enum(REASONS)),
  duplicateOf: z.object({ loungeName: z.string(), checkInAt: z.string() }).nullish(),
});

/** The reasons for which the server refused a write that the tablet's cache allowed. */
export type Rejection = z.infer<typeof conflictSchema>;

export const NO_REJECTION: Rejection = { reasons: [] };

/** Changing the guests or the tier can remove these reasons, so the server is asked again. */
export const ADJUSTABLE_REASONS: readonly Reason[] = [
  'cabinOrTierNotEligible',
  'guestAllowanceExceeded',
  'loungeFull',
];

export function parseRejection(error: ApiError): Rejection | null {
  return conflictSchema.safeParse(error.body).data ?? null;
}

export function removeReasons(rejection: Rejection, removedReasons: readonly Reason[]): Rejection {
  const reasons = rejection.reasons.filter((reason) => !removedReasons.includes(reason));
  return { ...rejection, reasons };
}

/** Returns the reasons of both the tablet and the server, in the order of the rules. */
export function mergeReasons(localReasons: readonly Reason[], rejection: Rejection): Reason[] {
  return REASONS.filter(
    (reason) => localReasons.includes(reason) || rejection.reasons.includes(reason),
  );
}
