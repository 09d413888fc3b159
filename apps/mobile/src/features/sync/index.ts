export { PendingBadge } from './components/pending-badge';
export { SyncIndicator } from './components/sync-indicator';
export { UnconfirmedWriteDialog } from './components/unconfirmed-write-dialog';
export { useSyncNow } from './lib/use-sync-now';
