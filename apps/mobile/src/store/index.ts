export { selectAdmissionFacts } from './admission-facts';
export { getNow } from './connection/clock';
export {
  selectClockOffsetMs,
  selectHasDownloadFailure,
  selectIsOnline,
} from './connection/connection-slice';
export { downloadFile } from './download-file';
export type { FlightChanges } from './flights/flight-changes';
export {
  selectCurrentFlights,
  selectFlightChanges,
  selectFlights,
  selectFlightsRefreshedAt,
} from './flights/flight-selectors';
export { getFlightKey } from './flights/flights-slice';
export * from './hooks';
export { selectAssignedLounges, selectLounge } from './lounges/lounge-selectors';
export { loungeSelected } from './lounges/lounges-slice';
export {
  selectContracts,
  selectContractsById,
  selectPartners,
  selectPartnersById,
  selectVoucherByHash,
} from './policy/policy-selectors';
export * from './queue/desk-writes';
export type { VisitDraft } from './queue/expected-visit';
export {
  selectPendingWrites,
  selectRejectedWrites,
  selectUnconfirmedWrites,
  selectUnreadableWriteCount,
} from './queue/queue-selectors';
export type { QueuedWrite, WriteOutcome } from './queue/queued-write';
export * from './queue/resolve-writes';
export * from './session/roles';
export { selectSessionEndReason, selectUser } from './session/session-slice';
export type { SessionEndReason } from './session/session-slice';
export { signIn, signOut, startSession } from './session/session-thunks';
export { selectSettings, settingsChanged } from './settings/settings-slice';
export type { Settings } from './settings/settings-slice';
export * from './store-provider';
export { syncNow } from './sync/sync-request';
export * from './sync/sync-selectors';
export type { AppDispatch, AppStore, AppThunk, RootState } from './types';
export type { DeskVisit } from './visits/apply-writes';
export * from './visits/visit-selectors';
