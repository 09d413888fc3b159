/** The decisions about a write that needs attention. */
import type { AppThunk } from '../types';

/** Sends a rejected write again, or answers that an unconfirmed write did happen. */
export function confirmWrite(writeId: string): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { writeQueue }) => {
    await writeQueue.confirm(writeId);
    await writeQueue.sendNow();
  };
}

export function discardWrite(writeId: string): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { writeQueue }) => writeQueue.discard(writeId);
}

export function discardUnreadableWrites(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { writeQueue }) => writeQueue.discardUnreadable();
}
