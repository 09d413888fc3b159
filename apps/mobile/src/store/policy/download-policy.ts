import type { SyncPage } from '@/shared/api';

import { getNow } from '../connection/clock';
import type { AppThunk } from '../types';
import { policyDiscarded, policyPagesReceived } from './policy-slice';

/** Downloads the changes since the cached cursor. Resolves to whether it reached the last page. */
export function downloadPolicy(loungeId: string, signal: AbortSignal): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { apiClient }) => {
    const pages: SyncPage[] = [];
    let since = getState().policy.checkpoint.cursor ?? undefined;
    let hasMore = true;

    while (hasMore) {
      const { data: page } = await apiClient.sendRequest<SyncPage>({
        url: '/sync',
        params: { loungeId, since },
        signal,
      });
      if (!page) break;
      if (page.isReset) pages.length = 0;
      pages.push(page);
      since = page.cursor;
      hasMore = page.hasMore;
    }

    // Every page touches every voucher chunk, so applying pages one by one would be quadratic.
    // The pages before a failure are applied too, and the retry resumes after them.
    if (pages.length > 0 && !signal.aborted) {
      if (pages[0]?.isReset) dispatch(policyDiscarded());
      dispatch(policyPagesReceived({ pages, now: dispatch(getNow()).toISOString() }));
    }
    return !hasMore;
  };
}
