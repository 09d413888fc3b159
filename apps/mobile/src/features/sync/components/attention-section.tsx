import { useTranslation } from 'react-i18next';

import { Section } from '@/shared/components/ui';
import {
  selectRejectedWrites,
  selectSyncStatus,
  selectUnconfirmedWrites,
  useAppSelector,
} from '@/store';

import { RejectedWriteRow } from './rejected-write-row';
import { UnconfirmedWriteRow } from './unconfirmed-write-row';
import { UnreadableWritesBanner } from './unreadable-writes-banner';

export function AttentionSection() {
  const { t } = useTranslation('sync');
  const { attentionCount } = useAppSelector(selectSyncStatus);
  const unconfirmedWrites = useAppSelector(selectUnconfirmedWrites);
  const rejectedWrites = useAppSelector(selectRejectedWrites);

  if (attentionCount === 0) return null;
  return (
    <Section title={t('sections.attention')}>
      <UnreadableWritesBanner />
      {unconfirmedWrites.map((write) => (
        <UnconfirmedWriteRow key={write.id} write={write} />
      ))}
      {rejectedWrites.map((write) => (
        <RejectedWriteRow key={write.id} write={write} />
      ))}
    </Section>
  );
}
