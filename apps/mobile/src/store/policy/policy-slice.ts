import { createSlice, original } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

import type { PolicyContract, PolicyPartner, PolicyVoucher, SyncPage } from '@/shared/api';

import { getChunkedValue, mergeChunkedRecords, setChunkedValue } from '../lib/chunked-record';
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
  checkpoint: PolicyCheckpoint;
}

export interface VoucherUse {
  codeHash: string;
  /** The cached `usesLeft` minus one, at the time of the admission. */
  maxUsesLeft: number;
}

/** The pages of one download. Their vouchers are sorted into chunks as each page arrives. */
export interface PolicyDownload {
  pages: Omit<SyncPage, 'vouchers'>[];
  vouchersByHash: ChunkedRecord<PolicyVoucher>;
}

export function addSyncPage(download: PolicyDownload, { vouchers, ...page }: SyncPage): void {
  download.pages.push(page);
  for (const voucher of vouchers)
    setChunkedValue(download.vouchersByHash, voucher.codeHash, voucher);
}

const initialState: PolicyState = {
  partnersById: {},
  contractsById: {},
  vouchersByHash: {},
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
    /** Covers the time until the next download. An upper bound can't count a use twice. */
    voucherUseStored: (state, { payload: use }: PayloadAction<VoucherUse>) => {
      const voucher = getChunkedValue(state.vouchersByHash, use.codeHash);
      if (voucher) voucher.usesLeft = Math.min(voucher.usesLeft, use.maxUsesLeft);
    },
  },
});

export const { policyDiscarded, policyPagesReceived, voucherUseStored } = policySlice.actions;
