import LogOut from 'lucide-react-native/icons/log-out';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SyncIndicator, useSyncNow } from '@/features/sync';
import {
  Button,
  EmptyState,
  List,
  OfflineBanner,
  Screen,
  SearchField,
  useSnackbar,
} from '@/shared/components/ui';
import { useLayout } from '@/shared/lib/use-layout';
import type { OpenVisit } from '@/store';

import { AddGuestDialog } from '../components/add-guest-dialog';
import { EmptyLounge } from '../components/empty-lounge';
import { OccupancyBadge } from '../components/occupancy-badge';
import { VisitDialog } from '../components/visit-dialog';
import { VisitColumnHeadings, VisitRow } from '../components/visit-row';
import { useCheckOut } from '../lib/use-check-out';
import { useInLounge } from '../lib/use-in-lounge';

export function InLoungeScreen() {
  const { t } = useTranslation('visits');
  const { isTablet } = useLayout();
  const { isSyncing, startSync } = useSyncNow();
  const showSnackbar = useSnackbar();
  const checkOut = useCheckOut();
  const lounge = useInLounge();
  const { departedVisits, dialog, filter, lastSyncedAt, matchingVisits, selectedVisit } = lounge;
  const hasDepartedVisits = departedVisits.length > 0;

  async function checkOutOne(visit: OpenVisit) {
    // The filter was typed to find this customer, and would otherwise leave an empty list.
    if (matchingVisits.length === 1) lounge.setFilter('');
    await checkOut([visit]);
  }

  // A row can read "Departed" before it counts, so the button explains instead of being disabled.
  function checkOutDeparted() {
    if (hasDepartedVisits) void checkOut(departedVisits);
    else showSnackbar({ message: t('noneDeparted') });
  }

  return (
    <Screen
      title={t('title')}
      layout="fixed"
      actions={
        <>
          {isTablet && <SyncIndicator />}
          {lastSyncedAt !== null && <OccupancyBadge />}
        </>
      }
    >
      {!lounge.isOnline && lastSyncedAt !== null && <OfflineBanner updatedAt={lastSyncedAt} />}
      {lounge.hasVisits ? (
        <>
          <View className={isTablet ? 'flex-row gap-3' : 'gap-3'}>
            <SearchField
              value={filter}
              onChange={lounge.setFilter}
              placeholder={t('filter')}
              className={isTablet ? 'flex-1' : undefined}
            />
            <Button
              variant={hasDepartedVisits ? 'tonal' : 'neutral'}
              icon={LogOut}
              label={t('checkOutDeparted', { count: departedVisits.length })}
              onPress={checkOutDeparted}
            />
          </View>
          {isTablet && matchingVisits.length > 0 && <VisitColumnHeadings />}
          <List
            data={matchingVisits}
            keyExtractor={({ id }) => id}
            renderItem={({ item: visit }) => (
              <VisitRow
                visit={visit}
                onPress={() => lounge.openDialog('details', visit.id)}
                onAddGuest={() => lounge.openDialog('addGuest', visit.id)}
                onCheckOut={() => checkOutOne(visit)}
              />
            )}
            onRefresh={startSync}
            isRefreshing={isSyncing}
            ListEmptyComponent={
              <EmptyState
                icon={SearchX}
                title={t('noMatches.title')}
                message={t('noMatches.message', { filter: filter.trim() })}
                action={{ label: t('noMatches.action'), onPress: () => lounge.setFilter('') }}
              />
            }
          />
        </>
      ) : (
        <EmptyLounge />
      )}
      {selectedVisit && dialog === 'details' && (
        <VisitDialog
          visit={selectedVisit}
          onAddGuest={() => lounge.openDialog('addGuest', selectedVisit.id)}
          onCheckOut={() => void checkOutOne(selectedVisit)}
          onClose={lounge.closeDialog}
        />
      )}
      {selectedVisit && dialog === 'addGuest' && (
        <AddGuestDialog visit={selectedVisit} onClose={lounge.closeDialog} />
      )}
    </Screen>
  );
}
