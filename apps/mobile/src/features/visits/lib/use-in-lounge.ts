import { useMemo, useState } from 'react';

import {
  selectClockOffsetMs,
  selectSyncStatus,
  selectUnclosedVisits,
  useAppSelector,
  useNow,
} from '@/store';

import { hasDeparted, listVisitsInLounge, matchesFilter } from './visit-list';

type DialogKind = 'details' | 'addGuest';

export function useInLounge() {
  const now = useNow();
  const unclosedVisits = useAppSelector(selectUnclosedVisits);
  const { isOnline, lastSyncedAt } = useAppSelector(selectSyncStatus);
  const clockOffsetMs = useAppSelector(selectClockOffsetMs);
  const [filter, setFilter] = useState('');
  const [selection, setSelection] = useState<{ dialog: DialogKind; visitId: string } | null>(null);

  const visits = useMemo(() => listVisitsInLounge(unclosedVisits, now), [unclosedVisits, now]);
  const selectedVisit = visits.find(({ id }) => id === selection?.visitId);
  // The visit was closed, here or at another desk. Its dialog must not return after an Undo.
  if (selection && !selectedVisit) setSelection(null);

  return {
    isOnline,
    /** By the device's clock, against which the offline banner measures an age. */
    lastSyncedAt: lastSyncedAt === null ? null : Date.parse(lastSyncedAt) - clockOffsetMs,
    filter,
    setFilter,
    hasVisits: visits.length > 0,
    matchingVisits: visits.filter((visit) => matchesFilter(visit, filter.trim())),
    departedVisits: visits.filter((visit) => hasDeparted(visit, now)),
    selectedVisit,
    dialog: selection?.dialog,
    openDialog: (dialog: DialogKind, visitId: string) => setSelection({ dialog, visitId }),
    closeDialog: () => setSelection(null),
  };
}
