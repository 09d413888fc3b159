import { useState } from 'react';

import { type ReviewItem, useListFlaggedVisitsQuery, type Visit } from '@/shared/api';
import { usePullToRefresh, useRefetchOnReturn } from '@/shared/lib/use-refresh';
import { useLounge } from '@/store';

import { canAcceptInBulk } from './flag-reasons';

/** A dialog keeps its own copy of the visits, so a live update can't change what is confirmed. */
export type ReviewDialog =
  | { kind: 'accept'; item: ReviewItem }
  | { kind: 'acceptSelected'; visits: Visit[] }
  | { kind: 'void'; visit: Visit };

export function useReview() {
  const lounge = useLounge();
  const query = useListFlaggedVisitsQuery({ loungeId: lounge.id });
  const pullToRefresh = usePullToRefresh(query.refetch);
  useRefetchOnReturn(query.refetch);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [dialog, setDialog] = useState<ReviewDialog | null>(null);

  const visits = query.currentData?.items.map((item) => item.visit) ?? [];
  const selectableVisits = visits.filter(canAcceptInBulk);
  const selectedVisits = selectableVisits.filter((visit) => selectedIds.includes(visit.id));
  const isAllSelected = selectedVisits.length === selectableVisits.length;

  function toggleVisit(visitId: string) {
    setSelectedIds((ids) =>
      ids.includes(visitId) ? ids.filter((id) => id !== visitId) : [...ids, visitId],
    );
  }

  return {
    query,
    pullToRefresh,
    dialog,
    setDialog,
    selectedVisits,
    hasExcludedVisits: selectableVisits.length < visits.length,
    canSelectAll: selectableVisits.length > 1,
    isAllSelected,
    toggleVisit,
    toggleAll: () => setSelectedIds(isAllSelected ? [] : selectableVisits.map(({ id }) => id)),
  };
}
