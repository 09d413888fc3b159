import type { AppThunk } from '../types';
import { clockOffsetMeasured, requestAnswered } from './connection-slice';

/** Smaller changes of the offset are network latency, not clock drift. */
const OFFSET_TOLERANCE_MS = 2_000;

/** The device's time, corrected by the offset last seen from the server. */
export function getNow(): AppThunk<Date> {
  return (_dispatch, getState, { clock }) =>
    new Date(clock.getDeviceTimeMs() + getState().connection.clockOffsetMs);
}

export function recordServerResponse(serverTimeMs: number | null): AppThunk<void> {
  return (dispatch, getState, { clock }) => {
    const { clockOffsetMs, isServerReachable } = getState().connection;
    const measuredOffsetMs =
      serverTimeMs === null ? clockOffsetMs : serverTimeMs - clock.getDeviceTimeMs();
    if (Math.abs(measuredOffsetMs - clockOffsetMs) > OFFSET_TOLERANCE_MS) {
      dispatch(clockOffsetMeasured(measuredOffsetMs));
    }
    if (!isServerReachable) dispatch(requestAnswered());
  };
}
