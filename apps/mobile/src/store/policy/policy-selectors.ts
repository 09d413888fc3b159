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

function selectCachedVoucher(state: RootState, codeHash: string): PolicyVoucher | undefined {
  return getChunkedValue(state.policy.vouchersByHash, codeHash);
}

function selectUsesLeft(state: RootState, codeHash: string): number {
  const downloadedUsesLeft = selectCachedVoucher(state, codeHash)?.usesLeft ?? 0;
  const queuedBounds = selectEffectiveWrites(state).flatMap(({ voucherUse }) =>
    voucherUse?.codeHash === codeHash ? [voucherUse.maxUsesLeft] : [],
  );
  const usesLeft = Math.min(
    downloadedUsesLeft - queuedBounds.length,
    state.policy.maxUsesLeftByHash[codeHash] ?? Infinity,
    ...queuedBounds,
  );
  return Math.max(0, usesLeft);
}

/** The downloaded voucher, less the uses of this tablet's queued and newly stored admissions. */
export const selectVoucherByHash = createSelector(
  [selectCachedVoucher, selectUsesLeft],
  (voucher, usesLeft): PolicyVoucher | undefined => voucher && { ...voucher, usesLeft },
);
