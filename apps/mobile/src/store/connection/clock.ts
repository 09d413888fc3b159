import type { ResponseTiming } from '@/shared/api';

import type { AppThunk } from '../types';
import { clockOffsetMeasured, requestAnswered } from './connection-slice';

/** A smaller error is not worth a change of state, which renders every clock again. */
const OFFSET_TOLERANCE_MS = 2_000;

/** The device's time, corrected by the offset last seen from the server. */
export function getNow(): AppThunk<Date> {
  return (_dispatch, getState, { clock }) =>
    new Date(clock.getDeviceTimeMs() + getState().connection.clockOffsetMs);
}

export function recordServerResponse({ sentAtMs, serverTimeMs }: ResponseTiming): AppThunk<void> {
  return (dispatch, getState, { clock }) => {
    const { clockOffsetMs, serverStatus } = getState().connection;
    if (serverTimeMs !== null) {
      // The server read its clock at some point during the request, which bounds the offset. An
      // offset within the bounds is kept, so a slow response can't distort it.
      const minOffsetMs = serverTimeMs - clock.getDeviceTimeMs();
      const maxOffsetMs = serverTimeMs - sentAtMs;
      const errorMs = Math.max(minOffsetMs - clockOffsetMs, clockOffsetMs - maxOffsetMs);
      if (errorMs > OFFSET_TOLERANCE_MS) dispatch(clockOffsetMeasured(minOffsetMs));
    }
    if (serverStatus !== 'reachable') dispatch(requestAnswered());
  };
}
