import { useRouter } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSyncNow } from '@/features/sync';
import { HeaderAction, List, Screen, SearchField, SegmentedControl } from '@/shared/components/ui';
import { useLayout } from '@/shared/lib/use-layout';
import { useHasRole, useLounge } from '@/store';

import { EmptyBoard } from '../components/empty-board';
import { FlightDialog } from '../components/flight-dialog';
import { FlightFormDialog } from '../components/flight-form-dialog';
import { FlightColumnHeadings, FlightRow } from '../components/flight-row';
import { FreshnessBanner } from '../components/freshness-banner';
import type { BoardEntry } from '../lib/board';
import { useFlightBoard } from '../lib/use-flight-board';

type OpenDialog = { kind: 'details'; key: string } | { kind: 'form'; entry: BoardEntry | null };

export function FlightsScreen() {
  const { t } = useTranslation('flights');
  const router = useRouter();
  const { isTablet } = useLayout();
  const { airportIata } = useLounge();
  const canEdit = useHasRole('supervisor');
  const { isSyncing, startSync } = useSyncNow();
  const board = useFlightBoard();
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  const { entries, isStale, now, visibleEntries } = board;
  const selectedEntry = dialog?.kind === 'details' && entries.find(({ key }) => key === dialog.key);
  // The last customer of an unknown flight left. The dialog must not return with the next one.
  if (selectedEntry === undefined) setDialog(null);

  const openNewFlight = () => setDialog({ kind: 'form', entry: null });
  const closeDialog = () => setDialog(null);

  function showNewFlight() {
    board.setScope('all');
    closeDialog();
  }

  return (
    <Screen
      title={t('title')}
      subtitle={t('subtitle', { airport: airportIata })}
      layout="fixed"
      actions={
        canEdit && (
          <>
            <HeaderAction
              variant="neutral"
              icon={FileUp}
              label={t('import')}
              onPress={() => router.push('/flights/import')}
            />
            <HeaderAction variant="primary" icon={Plus} label={t('add')} onPress={openNewFlight} />
          </>
        )
      }
    >
      <FreshnessBanner isStale={isStale} now={now} />
      <View className={isTablet ? 'flex-row items-center gap-3' : 'gap-3'}>
        <SegmentedControl
          label={t('scope.label')}
          options={[
            { value: 'inLounge', label: t('scope.inLounge') },
            { value: 'all', label: t('scope.all') },
          ]}
          value={board.scope}
          onChange={board.setScope}
        />
        <SearchField
          value={board.filter}
          onChange={board.setFilter}
          placeholder={t('filter')}
          className={isTablet ? 'flex-1' : undefined}
        />
      </View>
      {isTablet && visibleEntries.length > 0 && <FlightColumnHeadings />}
      <List
        key={board.scope}
        data={visibleEntries}
        keyExtractor={({ key }) => key}
        renderItem={({ item: entry }) => (
          <FlightRow
            entry={entry}
            now={now}
            isStale={isStale}
            onPress={() => setDialog({ kind: 'details', key: entry.key })}
          />
        )}
        onRefresh={startSync}
        isRefreshing={isSyncing}
        ListEmptyComponent={<EmptyBoard board={board} onAdd={openNewFlight} />}
      />
      {selectedEntry && (
        <FlightDialog
          entry={selectedEntry}
          now={now}
          isStale={isStale}
          onEdit={() => setDialog({ kind: 'form', entry: selectedEntry })}
          onClose={closeDialog}
        />
      )}
      {dialog?.kind === 'form' && (
        <FlightFormDialog
          entry={dialog.entry}
          onSaved={dialog.entry ? closeDialog : showNewFlight}
          onClose={closeDialog}
        />
      )}
    </Screen>
  );
}
