import type { Scan } from '@/domain/scan';
import type { Visit } from '@/shared/api';

export type ScanEntry = { id: number; scan: Scan; source: Visit['source'] };

/** `current` is on screen. `waiting` holds the scans that arrived while it was undecided. */
export type ScanQueue = { current: ScanEntry | null; waiting: ScanEntry[]; nextId: number };

export type ScanQueueAction =
  | { type: 'scanned'; scan: Scan; source: Visit['source'] }
  | { type: 'closed' }
  | { type: 'advanced' }
  | { type: 'removed'; id: number };

export const EMPTY_SCAN_QUEUE: ScanQueue = { current: null, waiting: [], nextId: 1 };

function isRecognised(scan: Scan): boolean {
  return scan.kind === 'document' || scan.kind === 'incomplete';
}

/** Returns the entries whose customers have no decision yet. */
export function listUndecided({ current, waiting }: ScanQueue): ScanEntry[] {
  return current && isRecognised(current.scan) ? [current, ...waiting] : waiting;
}

export function reduceScanQueue(queue: ScanQueue, action: ScanQueueAction): ScanQueue {
  switch (action.type) {
    case 'scanned':
      return addScan(queue, { id: queue.nextId, scan: action.scan, source: action.source });
    case 'closed':
      return { ...queue, current: null };
    case 'advanced':
      return { ...queue, current: queue.waiting[0] ?? null, waiting: queue.waiting.slice(1) };
    case 'removed':
      return { ...queue, waiting: queue.waiting.filter(({ id }) => id !== action.id) };
  }
}

/** A scan never replaces an undecided customer: it waits, or is dropped if it adds nothing. */
function addScan(queue: ScanQueue, entry: ScanEntry): ScanQueue {
  const undecided = listUndecided(queue);
  const nextId = queue.nextId + 1;
  if (undecided.length === 0) return { ...queue, current: entry, nextId };
  const isRepeat = undecided.some(
    ({ scan }) => JSON.stringify(scan) === JSON.stringify(entry.scan),
  );
  if (isRepeat || !isRecognised(entry.scan)) return queue;
  return { ...queue, waiting: [...queue.waiting, entry], nextId };
}
