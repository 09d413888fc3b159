import type { ApiError, DeskWrite, GuestAddition, Visit, VisitCreate } from '@/shared/api';

import type { VoucherUse } from '../policy/policy-slice';

/**
 * - `submitting`: the agent is waiting for the server's answer, which may still be a rejection.
 * - `confirmed`: it happened at the desk and must reach the server.
 * - `rejected`: the server will not accept a confirmed write; listed under "Needs attention".
 * - `interrupted`: it was `submitting` when the app stopped; it is looked up, never replayed.
 * - `unconfirmed`: the lookup found nothing, so the agent is asked whether it happened.
 */
export const WRITE_STATUSES = [
  'submitting',
  'confirmed',
  'rejected',
  'interrupted',
  'unconfirmed',
] as const;

export type WriteStatus = (typeof WRITE_STATUSES)[number];

/** `capturedOffline` is left out of each body, because it depends on the attempt. */
export type WriteRequest =
  | { kind: 'createVisit'; body: Omit<VisitCreate, 'capturedOffline'> }
  | { kind: 'checkOut' | 'reopen'; body: Omit<DeskWrite, 'capturedOffline'> }
  | { kind: 'addGuests'; body: Omit<GuestAddition, 'capturedOffline'> };

export type QueuedWrite = WriteRequest & {
  id: string;
  /** The position in the queue. */
  sequence: number;
  status: WriteStatus;
  /** The visit as this tablet expects it to be after the write. */
  visit: Visit;
  voucherUse: VoucherUse | null;
  rejection: ApiError | null;
};

export type NewWrite = WriteRequest & Pick<QueuedWrite, 'status' | 'visit' | 'voucherUse'>;

export type WriteOutcome =
  | { status: 'stored' | 'queued'; visit: Visit }
  | { status: 'rejected'; error: ApiError }
  | { status: 'storageFailed' };
