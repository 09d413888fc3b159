import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/components/ui';
import type { QueuedWrite } from '@/store';

import { useWriteLounge } from '../lib/use-write-lounge';
import { WriteQuestionDialog } from './write-question-dialog';
import { WriteRow } from './write-row';

export function UnconfirmedWriteRow({ write }: { write: QueuedWrite }) {
  const { t } = useTranslation('sync');
  const [isAsking, setIsAsking] = useState(false);
  const isAssigned = useWriteLounge(write) !== undefined;
  return (
    <>
      <WriteRow
        write={write}
        trailing={
          isAssigned && (
            <Button variant="tonal" label={t('question.open')} onPress={() => setIsAsking(true)} />
          )
        }
      />
      {isAsking && <WriteQuestionDialog write={write} onClose={() => setIsAsking(false)} />}
    </>
  );
}
