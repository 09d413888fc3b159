import { useRouter } from 'expo-router';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AuditEntry } from '@/shared/api';
import { ActiveFilters, FilterButton, hasFilters } from '@/shared/components/filters';
import { EmptyState, ListDetail, PagedList, Screen } from '@/shared/components/ui';
import { useLayout } from '@/shared/lib/use-layout';

import { AuditEntryDetail } from '../components/audit-entry-detail';
import { AuditEntryRow } from '../components/audit-entry-row';
import { VoidEntryDialog } from '../components/void-entry-dialog';
import { useAuditLog } from '../lib/use-audit-log';

export function AuditLogScreen() {
  const { t } = useTranslation(['audit', 'common']);
  const router = useRouter();
  const { isWide } = useLayout();
  const { query, filterProps, selectedEntry, setChosenEntry } = useAuditLog();
  const [entryToVoid, setEntryToVoid] = useState<AuditEntry | null>(null);

  function openVisit(visitId: string) {
    // A dialog would stay above the next screen.
    if (!isWide) setChosenEntry(null);
    router.push(`/visits/${visitId}`);
  }

  const detail = selectedEntry && (
    <AuditEntryDetail
      entry={selectedEntry}
      onOpenVisit={() => openVisit(selectedEntry.entityId)}
      onVoid={() => setEntryToVoid(selectedEntry)}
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
      <ListDetail
        toolbar={hasFilters(filterProps.filters) && <ActiveFilters {...filterProps} />}
        list={
          <PagedList
            query={query}
            empty={<EmptyState icon={ScrollText} {...emptyProps} />}
            keyExtractor={(entry) => String(entry.id)}
            renderItem={({ item }) => (
              <AuditEntryRow
                entry={item}
                today={filterProps.today}
                isSelected={item.id === selectedEntry?.id}
                onPress={() => setChosenEntry(item)}
              />
            )}
          />
        }
        detail={detail}
        isLoading={query.isFetching && !query.currentData}
        dialogTitle={t('entities.auditEntry')}
        onCloseDetail={() => setChosenEntry(null)}
      />
      {entryToVoid && (
        <VoidEntryDialog
          entry={entryToVoid}
          onVoided={setChosenEntry}
          onClose={() => setEntryToVoid(null)}
        />
      )}
    </Screen>
  );
}
