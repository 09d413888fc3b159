import { useTranslation } from 'react-i18next';

import type { AuditEntry } from '@/shared/api';
import { Badge, DayAndTime, IconTile, ListRow } from '@/shared/components/ui';
import { joinDetails } from '@/shared/lib/join-details';

import { useEntryDescription } from '../lib/use-entry-description';

type AuditEntryRowProps = {
  entry: AuditEntry;
  today: string;
  isSelected: boolean;
  onPress: () => void;
};

export function AuditEntryRow({ entry, today, ...rowProps }: AuditEntryRowProps) {
  const { t } = useTranslation('audit');
  const { appearance, title, subject, author } = useEntryDescription(entry);
  return (
    <ListRow
      title={title}
      subtitle={subject ? joinDetails(subject, t('byAuthor', { author })) : author}
      leading={<IconTile {...appearance} />}
      trailing={
        <>
          {entry.void && <Badge label={t('void.badge')} />}
          <DayAndTime instant={entry.at} today={today} />
        </>
      }
      {...rowProps}
    />
  );
}
