import { useTranslation } from 'react-i18next';

import { formatCustomerName } from '@/domain/names';
import { Button, Dialog, Text } from '@/shared/components/ui';
import { useFormatters } from '@/shared/i18n';
import { confirmWrite, discardWrite, useAppDispatch } from '@/store';
import type { QueuedWrite } from '@/store';

import { getWriteAction } from '../lib/describe-write';
import { WriteRow } from './write-row';

type WriteQuestionProps = { write: QueuedWrite; onClose: () => void };

/** Asks whether a write that the app was submitting when it stopped really happened. */
export function WriteQuestionDialog({ write, onClose }: WriteQuestionProps) {
  const { t } = useTranslation('sync');
  const { formatTime } = useFormatters();
  const dispatch = useAppDispatch();
  const name = formatCustomerName(write.visit.customerName);

  return (
    <Dialog
      isVisible
      title={t(`question.${getWriteAction(write)}`, { name })}
      onClose={onClose}
      footer={
        <>
          <Button
            variant="neutral"
            label={t('question.no')}
            onPress={() => void dispatch(discardWrite(write.id))}
          />
          <Button label={t('question.yes')} onPress={() => void dispatch(confirmWrite(write.id))} />
        </>
      }
    >
      <Text color="muted">
        {t('question.explanation', { time: formatTime(write.body.occurredAt) })}
      </Text>
      <WriteRow write={write} hasDivider={false} className="rounded-input bg-control px-3" />
    </Dialog>
  );
}
