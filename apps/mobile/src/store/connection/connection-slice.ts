import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

export type DownloadName = 'policy' | 'visits';

interface ConnectionState {
  /** As reported by the operating system. Connected Wi-Fi may still not reach the server. */
  hasNetwork: boolean;
  /**
   * One unanswered request makes the server `unconfirmed`, and only an unanswered health check
   * `unreachable`. Otherwise a request that keeps failing would switch the tablet offline and
   * online, and each switch would repeat it without a back-off.
   */
  serverStatus: 'reachable' | 'unconfirmed' | 'unreachable';
  /** Whether the WebSocket is subscribed. */
  isLive: boolean;
  /** For each download, whether its last attempt failed. */
  downloadFailures: Record<DownloadName, boolean>;
  /** Server time minus device time. */
  clockOffsetMs: number;
}

const initialState: ConnectionState = {
  hasNetwork: true,
  serverStatus: 'reachable',
  isLive: false,
  downloadFailures: { policy: false, visits: false },
  clockOffsetMs: 0,
};

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    networkChanged: (state, { payload: hasNetwork }: PayloadAction<boolean>) => {
      state.hasNetwork = hasNetwork;
    },
    requestAnswered: (state) => {
      state.serverStatus = 'reachable';
    },
    requestUnanswered: (state) => {
      if (state.serverStatus === 'reachable') state.serverStatus = 'unconfirmed';
    },
    healthCheckUnanswered: (state) => {
      state.serverStatus = 'unreachable';
    },
    liveStatusChanged: (state, { payload: isLive }: PayloadAction<boolean>) => {
      state.isLive = isLive;
    },
    downloadSettled: (
      state,
      { payload }: PayloadAction<{ name: DownloadName; hasFailed: boolean }>,
    ) => {
      state.downloadFailures[payload.name] = payload.hasFailed;
    },
    clockOffsetMeasured: (state, { payload: clockOffsetMs }: PayloadAction<number>) => {
      state.clockOffsetMs = clockOffsetMs;
    },
  },
  selectors: {
    selectClockOffsetMs: (state) => state.clockOffsetMs,
    selectHasNetwork: (state) => state.hasNetwork,
    selectIsOnline: (state) => state.hasNetwork && state.serverStatus !== 'unreachable',
    selectNeedsHealthCheck: (state) => state.hasNetwork && state.serverStatus !== 'reachable',
    selectHasDownloadFailure: (state) => Object.values(state.downloadFailures).includes(true),
    selectIsLive: (state) => state.isLive,
  },
});

export const {
  clockOffsetMeasured,
  downloadSettled,
  healthCheckUnanswered,
  liveStatusChanged,
  networkChanged,
  requestAnswered,
  requestUnanswered,
} = connectionSlice.actions;
export const {
  selectClockOffsetMs,
  selectHasDownloadFailure,
  selectHasNetwork,
  selectIsLive,
  selectIsOnline,
  selectNeedsHealthCheck,
} = connectionSlice.selectors;
