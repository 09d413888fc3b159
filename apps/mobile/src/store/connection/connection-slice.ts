import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

export type DownloadName = 'policy' | 'visits';

interface ConnectionState {
  /** As reported by the operating system. Connected Wi-Fi may still not reach the server. */
  hasNetwork: boolean;
  isServerReachable: boolean;
  /** Whether the WebSocket is subscribed. */
  isLive: boolean;
  /** For each download, whether its last attempt failed. */
  downloadFailures: Record<DownloadName, boolean>;
  /** Server time minus device time. */
  clockOffsetMs: number;
}

const initialState: ConnectionState = {
  hasNetwork: true,
  isServerReachable: true,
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
      state.isServerReachable = true;
    },
    requestUnanswered: (state) => {
      state.isServerReachable = false;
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
    selectIsOnline: (state) => state.hasNetwork && state.isServerReachable,
    selectHasDownloadFailure: (state) => Object.values(state.downloadFailures).includes(true),
    selectIsLive: (state) => state.isLive,
  },
});

export const {
  clockOffsetMeasured,
  downloadSettled,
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
} = connectionSlice.selectors;
