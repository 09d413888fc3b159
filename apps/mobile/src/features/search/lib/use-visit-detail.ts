import { useEffect } from 'react';

import { useGetVisitDetailQuery } from '@/shared/api';
import { selectVisitById, useAppSelector } from '@/store';

/** Loads a visit's detail, and reloads it when a live update shows that the visit has changed. */
export function useVisitDetail(visitId: string) {
  const query = useGetVisitDetailQuery({ visitId });
  const { refetch } = query;
  const loadedRevision = query.currentData?.visit.revision ?? Infinity;
  const liveRevision = useAppSelector((state) => selectVisitById(state, visitId)?.revision ?? 0);

  useEffect(() => {
    if (liveRevision > loadedRevision) refetch();
  }, [liveRevision, loadedRevision, refetch]);

  return query;
}
