import Inbox from 'lucide-react-native/icons/inbox';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState, HeaderAction, List, Screen, Section } from '@/shared/components/ui';
import { selectPendingWrites, selectSyncStatus, useAppSelector } from '@/store';

import { AttentionSection } from '../components/attention-section';
import { PendingBadge } from '../components/pending-badge';
import { SyncSummary } from '../components/sync-summary';
import { WriteRow } from '../components/write-row';
import { useSyncNow } from '../lib/use-sync-now';

export function SyncScreen() {
  const { t } = useTranslation('sync');
  const { isSyncing, startSync } = useSyncNow();
  const pendingWrites = useAppSelector(selectPendingWrites);
  const { attentionCount } = useAppSelector(selectSyncStatus);

  return (
    <Screen
      title={t('title')}
      layout="fixed"
      actions={
        <HeaderAction
          icon={RefreshCw}
          label={t('syncNow')}
          variant="tonal"
          isBusy={isSyncing}
          onPress={startSync}
        />
      }
    >
      <List
        data={pendingWrites}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <WriteRow write={item} trailing={<PendingBadge />} />}
        onRefresh={startSync}
        isRefreshing={isSyncing}
        ListHeaderComponent={
          <View className="gap-6">
            <SyncSummary />
            <AttentionSection />
            {pendingWrites.length > 0 && <Section title={t('sections.pending')} />}
          </View>
        }
        ListEmptyComponent={
          attentionCount === 0 ? (
            <EmptyState icon={Inbox} title={t('empty.title')} message={t('empty.message')} />
          ) : null
        }
      />
    </Screen>
  );
}
