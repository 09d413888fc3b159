import { createSlice, original } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

import type { PolicyContract, PolicyPartner, PolicyVoucher, SyncPage } from '@/shared/api';

import { mergeChunkedRecords, setChunkedValue } from '../lib/chunked-record';
import type { ChunkedRecord } from '../lib/chunked-record';

export interface PolicyCheckpoint {
  cursor: string | null;
  /** When a download last reached its final page; null before the first one does. */
  syncedAt: string | null;
  /** The voucher chunks that exist at `cursor`, to detect a missing one on load. */
  voucherChunkKeys: string[];
}

export interface PolicyState {
  partnersById: Record<string, PolicyPartner>;
  contractsById: Record<string, PolicyContract>;
  vouchersByHash: ChunkedRecord<PolicyVoucher>;
  /** The `maxUsesLeft` of stored admissions that `vouchersByHash` may not reflect yet. */
  maxUsesLeftByHash: Record<string, number>;
  checkpoint: PolicyCheckpoint;
}

export interface VoucherUse {
  codeHash: string;
  /** The uses that the tablet expected to be left after the admission. */
  maxUsesLeft: number;
}

/** The pages of one download. Their vouchers are sorted into chunks as each page arrives. */
export interface PolicyDownload {
  pages: Omit<SyncPage, 'vouchers'>[];
  vouchersByHash: ChunkedRecord<PolicyVoucher>;
}

export function addSyncPage(download: PolicyDownload, { vouchers, ...page }: SyncPage): void {
  download.pages.push(page);
  for (const voucher of vouchers) {
    setChunkedValue(download.vouchersByHash, voucher.codeHash, voucher);
  }
}

const initialState: PolicyState = {
  partnersById: {},
  contractsById: {},
  vouchersByHash: {},
  maxUsesLeftByHash: {},
  checkpoint: { cursor: null, syncedAt: null, voucherChunkKeys: [] },
};

export const policySlice = createSlice({
  name: 'policy',
  initialState,
  reducers: {
    policyPagesReceived: (state, action: PayloadAction<PolicyDownload & { now: string }>) => {
      const { pages, vouchersByHash, now } = action.payload;
      for (const page of pages) {
        for (const partner of page.partners) state.partnersById[partner.id] = partner;
        for (const contract of page.contracts) state.contractsById[contract.id] = contract;
        for (const contractId of page.removedContractIds) delete state.contractsById[contractId];
        state.checkpoint.cursor = page.cursor;
        if (!page.hasMore) state.checkpoint.syncedAt = now;
      }
      if (Object.keys(vouchersByHash).length === 0) return;
      // Reading through the draft would create a proxy for every voucher.
      const cachedVouchers = original(state.vouchersByHash) ?? {};
      state.vouchersByHash = mergeChunkedRecords(cachedVouchers, vouchersByHash);
      state.checkpoint.voucherChunkKeys = Object.keys(state.vouchersByHash);
    },
    policyDiscarded: () => initialState,
    /** An upper bound, unlike a decrement, can't count a use again that a download has counted. */
    voucherUseStored: (state, { payload: use }: PayloadAction<VoucherUse>) => {
      const previousBound = state.maxUsesLeftByHash[use.codeHash] ?? Infinity;
      state.maxUsesLeftByHash[use.codeHash] = Math.min(previousBound, use.maxUsesLeft);
    },
    /** The payload is `maxUsesLeftByHash` at the start of a download that is now complete. */
    voucherUsesDownloaded: (state, { payload }: PayloadAction<Record<string, number>>) => {
      for (const [codeHash, bound] of Object.entries(payload)) {
        if (state.maxUsesLeftByHash[codeHash] === bound) delete state.maxUsesLeftByHash[codeHash];
      }
    },
  },
});

export const { policyDiscarded, policyPagesReceived, voucherUsesDownloaded, voucherUseStored } =
  policySlice.actions;
