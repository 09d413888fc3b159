import { z } from 'zod';

import { createApiError, isAuthorizationError, isRetryableError } from '@/shared/api';
import type { ApiClient, ApiError, Visit } from '@/shared/api';

import { visitSchema } from '../persistence/cache-schemas';
import type { QueuedWrite } from './queued-write';

export type SendResult =
  | { type: 'stored'; visit: Visit }
  /** The lookup of an interrupted write found nothing. */
  | { type: 'absent' }
  /** `failed` may succeed later, `unauthorized` with another user, `rejected` never. */
  | { type: 'failed' | 'unauthorized' | 'rejected'; error: ApiError };

/** The loser of a voucher conflict is answered with 409, but it is stored, flagged. */
const voucherConflictSchema = z.object({ code: z.literal('voucherConflict'), visit: visitSchema });

function getWriteUrl({ kind, visit }: QueuedWrite): string {
  switch (kind) {
    case 'createVisit':
      return '/visits';
    case 'checkOut':
      return `/visits/${visit.id}/checkout`;
    case 'reopen':
      return `/visits/${visit.id}/reopen`;
    case 'addGuests':
      return `/visits/${visit.id}/guests`;
  }
}

/** A 200 that is not a visit must not remove a write. */
function classifyResponse(data: unknown): SendResult {
  const visit = visitSchema.safeParse(data).data;
  if (visit) return { type: 'stored', visit };
  const error = createApiError(null, 'unexpectedResponse', 'The response body is not a Visit.');
  return { type: 'failed', error };
}

function classifyError(error: ApiError): SendResult {
  const conflict = voucherConflictSchema.safeParse(error.body).data;
  if (conflict) return { type: 'stored', visit: conflict.visit };
  if (error.code === 'writeNotFound') return { type: 'absent' };
  // Without an error body the answer came from a proxy, and says nothing about this write.
  if (isRetryableError(error) || (error.code === 'unexpectedResponse' && error.status === 404)) {
    return { type: 'failed', error };
  }
  return { type: isAuthorizationError(error) ? 'unauthorized' : 'rejected', error };
}

/** Makes one attempt: a lookup for an interrupted write, otherwise the write itself. */
export async function sendWrite(apiClient: ApiClient, write: QueuedWrite): Promise<SendResult> {
  const { data, error } = await apiClient.sendRequest<unknown>(
    write.status === 'interrupted'
      ? { url: `/desk-writes/${write.id}` }
      : {
          method: 'POST',
          url: getWriteUrl(write),
          data: { ...write.body, capturedOffline: write.status === 'confirmed' },
        },
  );
  return error ? classifyError(error) : classifyResponse(data);
}
