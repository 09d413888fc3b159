import type { Lounge } from '@/shared/api';
import { selectAssignedLounges, useAppSelector } from '@/store';
import type { QueuedWrite } from '@/store';

/** Undefined for a lounge that the user is not assigned to, whose customers they must not see. */
export function useWriteLounge(write: QueuedWrite): Lounge | undefined {
  return useAppSelector(selectAssignedLounges).find(({ id }) => id === write.visit.loungeId);
}
