import { hashVoucherCode } from '@/domain/normalization';
import type { GuestAddition, Visit } from '@/shared/api';

import { getNow } from '../connection/clock';
import { selectLounge } from '../lounges/lounge-selectors';
import { selectCachedVoucher } from '../policy/policy-selectors';
import type { VoucherUse } from '../policy/policy-slice';
import { selectUser } from '../session/session-slice';
import type { AppThunk, RootState } from '../types';
import { selectVisitById } from '../visits/visit-selectors';
import { buildExpectedVisit } from './expected-visit';
import type { VisitDraft } from './expected-visit';
import type { WriteOutcome } from './queued-write';

type WriteThunk = AppThunk<Promise<WriteOutcome>>;

export type GuestDraft = Omit<
  GuestAddition,
  'id' | 'occurredAt' | 'agentId' | 'capturedOffline'
> & {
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

/** The id, time and agent of a write, which are fixed once and sent with every attempt. */
function createWriteIdentity(options: { id?: string; visit?: Visit }) {
  const thunk: AppThunk<{ id: string; occurredAt: string; agentId: string }> = (
    dispatch,
    getState,
  ) => {
    // The later `occurredAt` wins on the server, so a write must sort after the events that the
    // agent saw, even if this tablet's clock is slightly behind.
    const eventTimesMs = [options.visit?.lastEntryAt, options.visit?.checkOutAt].map((instant) =>
      instant ? Date.parse(instant) + 1 : 0,
    );
    return {
      id: options.id ?? dispatch(generateId()),
      occurredAt: new Date(Math.max(dispatch(getNow()).getTime(), ...eventTimesMs)).toISOString(),
      agentId: requireValue(selectUser(getState()), 'a signed-in user').id,
    };
  };
  return thunk;
}

function getVoucherUse(state: RootState, { document, verdict }: VisitDraft): VoucherUse | null {
  if (document.docType !== 'voucher' || verdict !== 'admitted') return null;
  const voucher = selectCachedVoucher(state, hashVoucherCode(document.docNumber));
  if (!voucher) return null;
  return { codeHash: voucher.codeHash, maxUsesLeft: Math.max(0, voucher.usesLeft - 1) };
}

/** Records an admission, a refusal or an override. */
export function recordVisit(draft: VisitDraft): WriteThunk {
  return (dispatch, getState, { writeQueue }) => {
    const { id, evaluation, ...fields } = draft;
    const loungeId = requireValue(selectLounge(getState()), 'a selected lounge').id;
    const body = { ...fields, ...dispatch(createWriteIdentity({ id })), loungeId };
    return writeQueue.submit({
      kind: 'createVisit',
      body,
      status: 'submitting',
      visit: buildExpectedVisit(body, evaluation),
      voucherUse: getVoucherUse(getState(), draft),
    });
  };
}

function selectKnownVisit(state: RootState, visitId: string): Visit {
  return requireValue(selectVisitById(state, visitId), `visit ${visitId} to be cached`);
}

/** Never waits for the server, which has no reason to keep a customer in the lounge. */
export function checkOutVisit(visitId: string): WriteThunk {
  return (dispatch, getState, { writeQueue }) => {
    const visit = selectKnownVisit(getState(), visitId);
    const body = dispatch(createWriteIdentity({ visit }));
    return writeQueue.submit({
      kind: 'checkOut',
      body,
      status: 'confirmed',
      visit: { ...visit, state: 'closed', checkOutAt: body.occurredAt },
      voucherUse: null,
    });
  };
}

export function reopenVisit(visitId: string): WriteThunk {
  return (dispatch, getState, { writeQueue }) => {
    const visit = selectKnownVisit(getState(), visitId);
    const body = dispatch(createWriteIdentity({ visit }));
    return writeQueue.submit({
      kind: 'reopen',
      body,
      status: 'submitting',
      visit: { ...visit, state: 'open', checkOutAt: null, lastEntryAt: body.occurredAt },
      voucherUse: null,
    });
  };
}

/** `guestsFree` and `guestsPaid` are the numbers to add. */
export function addGuests({ id, visitId, ...fields }: GuestDraft): WriteThunk {
  return (dispatch, getState, { writeQueue }) => {
    const visit = selectKnownVisit(getState(), visitId);
    return writeQueue.submit({
      kind: 'addGuests',
      body: { ...fields, ...dispatch(createWriteIdentity({ id, visit })) },
      status: 'submitting',
      visit: {
        ...visit,
        guestsFree: visit.guestsFree + (fields.guestsFree ?? 0),
        guestsPaid: visit.guestsPaid + (fields.guestsPaid ?? 0),
        guestFeeType: visit.guestFeeType ?? fields.guestFeeType ?? null,
      },
      voucherUse: null,
    });
  };
}

/** Sends a rejected write again, or answers that an unconfirmed write did happen. */
export function confirmWrite(writeId: string): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { writeQueue }) => {
    await writeQueue.confirm(writeId);
    await writeQueue.sendNow();
  };
}

export function discardWrite(writeId: string): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { writeQueue }) => writeQueue.discard(writeId);
}
