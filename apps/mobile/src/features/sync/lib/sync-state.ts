import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import HardDrive from 'lucide-react-native/icons/hard-drive';

import type { Tone } from '@/shared/components/ui';
import {
  type RootState,
  selectHasDownloadFailure,
  selectHasSynced,
  selectIsOnline,
  selectQueueDelay,
  selectSyncStatus,
} from '@/store';

export const SYNC_STATE_APPEARANCES = {
  storageFailure: { icon: HardDrive, tone: 'danger' },
  attention: { icon: CloudAlert, tone: 'danger' },
  downloading: { icon: CloudDownload, tone: 'neutral' },
  neverSynced: { icon: CloudAlert, tone: 'warning' },
  offline: { icon: CloudOff, tone: 'warning' },
  held: { icon: CloudUpload, tone: 'warning' },
  retrying: { icon: CloudUpload, tone: 'warning' },
  pending: { icon: CloudUpload, tone: 'warning' },
  outdated: { icon: CloudAlert, tone: 'warning' },
  synced: { icon: CloudCheck, tone: 'success' },
} satisfies Record<string, { icon: LucideIcon; tone: Tone }>;

export type SyncState = keyof typeof SYNC_STATE_APPEARANCES;

/** The first download of the selected lounge has neither finished nor failed. */
export function selectIsFirstSyncRunning(state: RootState): boolean {
  return !selectHasSynced(state) && selectIsOnline(state) && !selectHasDownloadFailure(state);
}

/** Returns the most urgent state that applies. */
export function selectSyncState(state: RootState): SyncState {
  const status = selectSyncStatus(state);
  if (status.hasStorageFailure) return 'storageFailure';
  if (status.attentionCount > 0) return 'attention';
  if (selectIsFirstSyncRunning(state)) return 'downloading';
  if (status.lastSyncedAt === null) return 'neverSynced';
  if (!status.isOnline) return 'offline';
  if (status.pendingCount === 0) return selectHasDownloadFailure(state) ? 'outdated' : 'synced';

  const queueDelay = selectQueueDelay(state);
  if (queueDelay === null) return 'pending';
  return queueDelay === 'unauthorized' ? 'held' : 'retrying';
}
