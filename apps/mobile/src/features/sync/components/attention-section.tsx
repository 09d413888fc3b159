import { useTranslation } from 'react-i18next';

import { Banner, Section } from '@/shared/components/ui';
import {
  selectRejectedWrites,
  selectSyncStatus,
  selectUnconfirmedWrites,
  selectUnreadableWriteCount,
  useAppSelector,
} from '@/store';

import { RejectedWriteRow } from './rejected-write-row';
import { UnconfirmedWriteRow } from './unconfirmed-write-row';

export function AttentionSection() {
  const { t } = useTranslation('sync');
  const { attentionCount } = useAppSelector(selectSyncStatus);
  const unreadableCount = useAppSelector(selectUnreadableWriteCount);
  const unconfirmedWrites = useAppSelector(selectUnconfirmedWrites);
  const rejectedWrites = useAppSelector(selectRejectedWrites);

  if (attentionCount === 0) return null;
  return (
    <Section title={t('sections.attention')}>
      {unreadableCount > 0 && (
        <Banner
          tone="danger"
          title={t('unreadable.title', { count: unreadableCount })}
          message={t('unreadable.message')}
          className="my-2"
        />
      )}
      {unconfirmedWrites.map((write) => (
        <UnconfirmedWriteRow key={write.id} write={write} />
      ))}
      {rejectedWrites.map((write) => (
        <RejectedWriteRow key={write.id} write={write} />
      ))}
    </Section>
  );
}
