import type { ApiError } from '@/shared/api';
import type { QueuedWrite } from '@/store';

const EXPLAINED_REJECTION_CODES = [
  'periodClosed',
  'visitNotFound',
  'visitVoid',
  'visitNotOpen',
  'stayEnded',
  'invalidInput',
] as const;

/** The translation key, under `writes` and `question`, of what the agent did. */
export function getWriteAction(write: QueuedWrite) {
  return write.kind === 'createVisit' ? write.body.verdict : write.kind;
}

/** The translation key, under `rejections`, of why the server did not take a write. */
export function getRejectionCause(rejection: ApiError | null) {
  if (rejection?.status === 500) return 'serverError';
  return EXPLAINED_REJECTION_CODES.find((code) => code === rejection?.code) ?? 'other';
}
