import { useState } from 'react';

import { syncNow, useAppDispatch } from '@/store';

export function useSyncNow() {
  const dispatch = useAppDispatch();
  const [isSyncing, setIsSyncing] = useState(false);

  async function startSync(): Promise<void> {
    setIsSyncing(true);
    await dispatch(syncNow());
    setIsSyncing(false);
  }

  return { isSyncing, startSync };
}
