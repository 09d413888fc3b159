export { FirstSyncState } from './components/first-sync-state';
export { PendingBadge } from './components/pending-badge';
export { SyncIndicator } from './components/sync-indicator';
export { UnconfirmedWriteDialog } from './components/unconfirmed-write-dialog';
export { selectIsFirstSyncRunning } from './lib/sync-state';
export { useSyncNow } from './lib/use-sync-now';
