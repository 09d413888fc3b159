import { createSelector } from '@reduxjs/toolkit';

import type { PolicyVoucher } from '@/shared/api';

import { getChunkedValue } from '../lib/chunked-record';
import { selectEffectiveWrites } from '../queue/queue-selectors';
import type { RootState } from '../types';

export const selectPartnersById = (state: RootState) => state.policy.partnersById;

export const selectContractsById = (state: RootState) => state.policy.contractsById;

export const selectPartners = createSelector([selectPartnersById], (partnersById) =>
  Object.values(partnersById).sort((first, second) => first.name.localeCompare(second.name)),
);

export const selectContracts = createSelector([selectContractsById], (contractsById) =>
  Object.values(contractsById),
);

/** The voucher as the server last reported it. */
export function selectCachedVoucher(state: RootState, codeHash: string): PolicyVoucher | undefined {
  return getChunkedValue(state.policy.vouchersByHash, codeHash);
}

function selectQueuedUseCount(state: RootState, codeHash: string): number {
  return selectEffectiveWrites(state).filter((write) => write.voucherUse?.codeHash === codeHash)
    .length;
}

/** The voucher with the uses of this tablet's queued admissions subtracted. */
export const selectVoucherByHash = createSelector(
  [selectCachedVoucher, selectQueuedUseCount],
  (voucher, queuedUseCount): PolicyVoucher | undefined =>
    voucher && { ...voucher, usesLeft: Math.max(0, voucher.usesLeft - queuedUseCount) },
);
