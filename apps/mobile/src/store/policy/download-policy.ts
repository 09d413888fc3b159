import type { SyncPage } from '@/shared/api';

import { getNow } from '../connection/clock';
import type { AppThunk } from '../types';
import {
  addSyncPage,
  policyDiscarded,
  type PolicyDownload,
  policyPagesReceived,
  voucherUsesDownloaded,
} from './policy-slice';

/** Downloads the changes since the cached cursor. Resolves to whether it reached the last page. */
export function downloadPolicy(loungeId: string, signal: AbortSignal): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { apiClient }) => {
    const { checkpoint, maxUsesLeftByHash } = getState().policy;
    let download: PolicyDownload = { pages: [], vouchersByHash: {} };
    let since = checkpoint.cursor ?? undefined;
    let hasMore = true;

    while (hasMore) {
      const { data: page } = await apiClient.sendRequest<SyncPage>({
        url: '/sync',
        params: { loungeId, since },
        signal,
      });
      if (!page) break;
      if (page.isReset) download = { pages: [], vouchersByHash: {} };
      addSyncPage(download, page);
      since = page.cursor;
      hasMore = page.hasMore;
    }

    // Every page touches every voucher chunk, so applying pages one by one would be quadratic.
    // The pages before a failure are applied too, and the retry resumes after them.
    if (download.pages.length > 0 && !signal.aborted) {
      if (download.pages[0]?.isReset) dispatch(policyDiscarded());
      dispatch(policyPagesReceived({ ...download, now: dispatch(getNow()).toISOString() }));
      if (!hasMore) dispatch(voucherUsesDownloaded(maxUsesLeftByHash));
    }
    return !hasMore;
  };
}
