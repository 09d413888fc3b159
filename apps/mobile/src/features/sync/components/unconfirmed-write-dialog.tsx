import { useState } from 'react';

import { selectLounge, selectUnconfirmedWrites, useAppSelector } from '@/store';

import { WriteQuestionDialog } from './write-question-dialog';

/** Opens by itself for each unconfirmed write. A dismissed one stays on the Sync screen. */
export function UnconfirmedWriteDialog() {
  const [dismissedIds, setDismissedIds] = useState<string[]>([]);
  const loungeId = useAppSelector(selectLounge)?.id;
  const write = useAppSelector(selectUnconfirmedWrites).find(
    ({ id, visit }) => visit.loungeId === loungeId && !dismissedIds.includes(id),
  );

  if (!write) return null;
  return (
    <WriteQuestionDialog
      write={write}
      onClose={() => setDismissedIds([...dismissedIds, write.id])}
    />
  );
}
