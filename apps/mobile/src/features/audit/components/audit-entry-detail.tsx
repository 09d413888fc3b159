import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AuditEntry } from '@/shared/api';
import { Banner, Button, DetailRow, IconTile, Section, Text } from '@/shared/components/ui';

import { formatTransition } from '../lib/describe-changes';
import { useEntryDescription } from '../lib/use-entry-description';

type AuditEntryDetailProps = {
  entry: AuditEntry;
  onOpenVisit: () => void;
  onVoid: () => void;
};

export function AuditEntryDetail({ entry, onOpenVisit, onVoid }: AuditEntryDetailProps) {
  const { t } = useTranslation('audit');
  const { appearance, title, subject, author, time, changes, voidNotice } =
    useEntryDescription(entry);
  const isVoidable = !entry.void && entry.entity !== 'auditEntry';
  const hasOldValues = changes.some((change) => change.before !== null);

  return (
    <View className="gap-5">
      <View className="flex-row items-center gap-4">
        <IconTile {...appearance} size={56} />
        <View className="flex-1">
          <Text role="heading" variant="title">
            {title}
          </Text>
          {subject ? <Text color="muted">{subject}</Text> : null}
        </View>
      </View>
      {voidNotice ? <Banner icon={Ban} title={t('void.badge')} message={voidNotice} /> : null}
      <View>
        <DetailRow label={t('user')} value={author} />
        <DetailRow label={t('time')} value={time} />
        {entry.reason ? <DetailRow label={t('reason')} value={entry.reason} /> : null}
      </View>
      <View className="flex-row flex-wrap gap-2">
        {entry.entity === 'visit' && (
          <Button variant="tonal" label={t('openVisit')} onPress={onOpenVisit} />
        )}
        {isVoidable && (
          <Button variant="neutral" icon={Ban} label={t('void.action')} onPress={onVoid} />
        )}
      </View>
      {changes.length > 0 && (
        <Section title={t(hasOldValues ? 'changes' : 'recordedValues')}>
          {changes.map((change) => (
            <DetailRow key={change.field} label={change.label} value={formatTransition(change)} />
          ))}
        </Section>
      )}
    </View>
  );
}
