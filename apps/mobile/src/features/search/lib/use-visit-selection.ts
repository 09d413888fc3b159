import { useState } from 'react';

import type { SearchResult } from '@/shared/api';

/**
 * Selects the first result of each search. A refetch keeps the selection, so that a newer visit
 * does not replace the one being read or corrected. `results` is undefined while loading.
 */
export function useVisitSelection(searchKey: string, results: SearchResult[] | undefined) {
  const [selection, setSelection] = useState<{ searchKey: string; visitId: string }>();
  const selectVisit = (visitId: string) => setSelection({ searchKey, visitId });

  if (results?.[0] && selection?.searchKey !== searchKey) selectVisit(results[0].id);

  return { selectedId: results?.length === 0 ? undefined : selection?.visitId, selectVisit };
}
