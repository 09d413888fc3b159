import { hashVoucherCode } from '@/domain/normalization';
import { createApiError } from '@/shared/api';
import type { DeskWrite, GuestAddition, Visit } from '@/shared/api';

import { getNow } from '../connection/clock';
import { selectLounge } from '../lounges/lounge-selectors';
import { selectVoucherByHash } from '../policy/policy-selectors';
import type { VoucherUse } from '../policy/policy-slice';
import { selectUser } from '../session/session-slice';
import type { AppThunk, RootState } from '../types';
import { getLastEventTimeMs } from '../visits/apply-writes';
import { selectVisitById } from '../visits/visit-selectors';
import { buildExpectedVisit } from './expected-visit';
import type { VisitDraft } from './expected-visit';
import type { NewWrite, WriteOutcome, WriteRequest } from './queued-write';

type WriteThunk = AppThunk<Promise<WriteOutcome>>;

/** Fixed once, and sent with every attempt. */
type WriteIdentity = Omit<DeskWrite, 'capturedOffline'>;

export type GuestDraft = Omit<GuestAddition, keyof DeskWrite> & {
  visitId: string;
  /** The write id that a supervisor's approval was signed for. */
  id?: string;
};

function requireValue<Value>(value: Value | null | undefined, name: string): Value {
  if (value === null || value === undefined) throw new Error(`A desk write requires ${name}.`);
  return value;
}

export function generateId(): AppThunk<string> {
  return (_dispatch, _getState, services) => services.generateId();
}

function createWriteIdentity(id: string | undefined, visit?: Visit): AppThunk<WriteIdentity> {
  return (dispatch, getState) => {
    // The later `occurredAt` wins on the server, so a write must sort after the events that the
    // agent saw, even if this tablet's clock is slightly behind.
    const earliestTimeMs = visit ? getLastEventTimeMs(visit) + 1 : 0;
    return {
      id: id ?? dispatch(generateId()),
      occurredAt: new Date(Math.max(dispatch(getNow()).getTime(), earliestTimeMs)).toISOString(),
      agentId: requireValue(selectUser(getState()), 'a signed-in user').id,
    };
  };
}

function getVoucherUse(state: RootState, { document, verdict }: VisitDraft): VoucherUse | null {
  if (document.docType !== 'voucher' || verdict === 'refused') return null;
  const voucher = selectVoucherByHash(state, hashVoucherCode(document.docNumber));
  if (!voucher) return null;
  return { codeHash: voucher.codeHash, maxUsesLeft: Math.max(0, voucher.usesLeft - 1) };
}

/** Records an admission, a refusal or an override. */
export function recordVisit(draft: VisitDraft): WriteThunk {
  return (dispatch, getState, { writeQueue }) => {
    const { id, evaluation, ...fields } = draft;
    const loungeId = requireValue(selectLounge(getState()), 'a selected lounge').id;
    const body = { ...fields, ...dispatch(createWriteIdentity(id)), loungeId };
    return writeQueue.submit({
      kind: 'createVisit',
      body,
      status: 'submitting',
      visit: buildExpectedVisit(body, evaluation),
      voucherUse: getVoucherUse(getState(), draft),
    });
  };
}

/** The visit may have left the cache since it was shown, for example before a late Undo. */
function submitVisitWrite(
  target: { visitId: string; id?: string },
  buildWrite: (
    visit: Visit,
    identity: WriteIdentity,
  ) => WriteRequest & Pick<NewWrite, 'status' | 'visit'>,
): WriteThunk {
  return async (dispatch, getState, { writeQueue }) => {
    const visit = selectVisitById(getState(), target.visitId);
    if (!visit) {
      const message = `Visit ${target.visitId} is not cached.`;
      return { status: 'rejected', error: createApiError(404, 'visitNotFound', message) };
    }
    const identity = dispatch(createWriteIdentity(target.id, visit));
    return writeQueue.submit({ ...buildWrite(visit, identity), voucherUse: null });
  };
}

/** Never waits for the server, which has no reason to keep a customer in the lounge. */
export function checkOutVisit(visitId: string): WriteThunk {
  return submitVisitWrite({ visitId }, (visit, identity) => ({
    kind: 'checkOut',
    body: identity,
    status: 'confirmed',
    visit: { ...visit, state: 'closed', checkOutAt: identity.occurredAt },
  }));
}

export function reopenVisit(visitId: string): WriteThunk {
  return submitVisitWrite({ visitId }, (visit, identity) => ({
    kind: 'reopen',
    body: identity,
    status: 'submitting',
    visit: { ...visit, state: 'open', checkOutAt: null, lastEntryAt: identity.occurredAt },
  }));
}

/** `guestsFree` and `guestsPaid` are the numbers to add. */
export function addGuests({ id, visitId, ...fields }: GuestDraft): WriteThunk {
  return submitVisitWrite({ visitId, id }, (visit, identity) => ({
    kind: 'addGuests',
    body: { ...fields, ...identity },
    status: 'submitting',
    visit: {
      ...visit,
      guestsFree: visit.guestsFree + (fields.guestsFree ?? 0),
      guestsPaid: visit.guestsPaid + (fields.guestsPaid ?? 0),
      guestFeeType: visit.guestFeeType ?? fields.guestFeeType ?? null,
    },
  }));
}
