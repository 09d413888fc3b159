import { useRef, useState } from 'react';

import type { WriteOutcome } from '@/store';

/**
 * Runs the one desk write of a sheet or dialog. `snapshot` holds the values to show from the start
 * of the write until it fails: the live values would already include the write's own result.
 */
export function usePendingWrite<Snapshot>() {
  const [snapshot, setSnapshot] = useState<Snapshot | null>(null);
  // `snapshot` disables the buttons only from the next render.
  const hasStartedRef = useRef(false);

  /** Resolves to null, without calling `write`, if an earlier write is pending or has succeeded. */
  async function runWrite(nextSnapshot: Snapshot, write: () => Promise<WriteOutcome>) {
    if (hasStartedRef.current) return null;
    hasStartedRef.current = true;
    setSnapshot(nextSnapshot);
    const outcome = await write();
    if (outcome.status === 'rejected' || outcome.status === 'storageFailed') {
      hasStartedRef.current = false;
      setSnapshot(null);
    }
    return outcome;
  }

  return { snapshot, runWrite };
}
