import { useRouter } from 'expo-router';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import type { AuditEntry } from '@/shared/api';
import { ActiveFilters, FilterButton, hasFilters } from '@/shared/components/filters';
import { Dialog, EmptyState, PagedList, Screen, TwoPane } from '@/shared/components/ui';
import { useLayout } from '@/shared/lib/use-layout';

import { AuditEntryDetail } from '../components/audit-entry-detail';
import { AuditEntryRow } from '../components/audit-entry-row';
import { VoidEntryDialog } from '../components/void-entry-dialog';
import { useAuditLog } from '../lib/use-audit-log';

export function AuditLogScreen() {
  const { t } = useTranslation(['audit', 'common']);
  const router = useRouter();
  const { isWide } = useLayout();
  const { query, filterProps } = useAuditLog();
  const [selectedEntry, setSelectedEntry] = useState<AuditEntry | null>(null);
  const [isVoiding, setIsVoiding] = useState(false);

  function openVisit(visitId: string) {
    // A dialog would stay above the next screen.
    if (!isWide) setSelectedEntry(null);
    router.push(`/visits/${visitId}`);
  }

  const detail = selectedEntry && (
    <AuditEntryDetail
      entry={selectedEntry}
      onOpenVisit={() => openVisit(selectedEntry.entityId)}
      onVoid={() => setIsVoiding(true)}
    />
  );
  const emptyProps = hasFilters(filterProps.filters)
    ? {
        title: t('noMatches'),
        action: { label: t('common:filters.clear'), onPress: () => filterProps.onChange({}) },
      }
    : { title: t('empty.title'), message: t('empty.message') };

  return (
    <Screen
      title={t('title')}
      layout="fixed"
      actions={<FilterButton {...filterProps} isInHeader />}
    >
      <TwoPane
        list={
          <>
            <ActiveFilters {...filterProps} />
            <PagedList
              query={query}
              empty={<EmptyState icon={ScrollText} {...emptyProps} />}
              keyExtractor={(entry) => String(entry.id)}
              renderItem={({ item }) => (
                <AuditEntryRow
                  entry={item}
                  today={filterProps.today}
                  isSelected={isWide && item.id === selectedEntry?.id}
                  onPress={() => setSelectedEntry(item)}
                />
              )}
            />
          </>
        }
        detail={
          detail && (
            <ScrollView key={selectedEntry.id} contentContainerClassName="p-6">
              {detail}
            </ScrollView>
          )
        }
        placeholder={
          <EmptyState
            icon={ScrollText}
            tone="neutral"
            title={t('placeholder.title')}
            message={t('placeholder.message')}
          />
        }
      />
      <Dialog
        isVisible={!isWide && detail !== null}
        title={t('entities.auditEntry')}
        onClose={() => setSelectedEntry(null)}
      >
        {detail}
      </Dialog>
      {isVoiding && selectedEntry && (
        <VoidEntryDialog
          entry={selectedEntry}
          onVoided={setSelectedEntry}
          onClose={() => setIsVoiding(false)}
        />
      )}
    </Screen>
  );
}
