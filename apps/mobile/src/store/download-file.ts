import { FILE_TRANSFER_TIMEOUT_MS, unwrapApiResult } from '@/shared/api';

import type { AppThunk } from './types';

interface FileRequest {
  url: string;
  params?: Record<string, unknown>;
}

/** Fetches a file's bytes outside the query cache. Rejects with an ApiError. */
export function downloadFile(request: FileRequest): AppThunk<Promise<Uint8Array>> {
  return async (_dispatch, _getState, { apiClient }) => {
    const result = await apiClient.sendRequest<ArrayBuffer>({
      ...request,
      responseType: 'arraybuffer',
      timeout: FILE_TRANSFER_TIMEOUT_MS,
    });
    return new Uint8Array(unwrapApiResult(result));
  };
}
