import Building from 'lucide-react-native/icons/building';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { UserFormDialog } from '@/features/users/components/user-form-dialog';
import {
  Badge,
  EmptyState,
  HeaderAction,
  List,
  ListDetail,
  ListDetailSkeleton,
  ListRow,
  QueryState,
  Screen,
} from '@/shared/components/ui';
import { joinDetails } from '@/shared/lib/join-details';
import { usePullToRefresh, useRefetchOnReturn } from '@/shared/lib/use-refresh';

import { AirportMark } from '../components/airport-mark';
import { LoungeDetail } from '../components/lounge-detail';
import { LoungeFormDialog } from '../components/lounge-form-dialog';
import { SetupChecklist } from '../components/setup-checklist';
import { useLoungesScreen } from '../lib/use-lounges-screen';

export function LoungesScreen() {
  const { t } = useTranslation('lounges');
  const {
    query,
    selectedLounge,
    setSelectedId,
    formTarget,
    setFormTarget,
    isInviting,
    ...actions
  } = useLoungesScreen();
  const refreshProps = usePullToRefresh(query.refetch);
  useRefetchOnReturn(query.refetch);

  const detail = selectedLounge && (
    <LoungeDetail
      lounge={selectedLounge}
      onEdit={() => setFormTarget(selectedLounge)}
      onSetLocation={() => actions.openLocationScreen(selectedLounge)}
      onOpenDesk={() => actions.openDesk(selectedLounge)}
    />
  );

  return (
    <Screen
      layout="fixed"
      title={t('title')}
      subtitle={query.data?.length ? t('count', { count: query.data.length }) : undefined}
      actions={<HeaderAction icon={Plus} label={t('add')} onPress={() => setFormTarget('new')} />}
    >
      <SetupChecklist onStartStep={actions.startSetupStep} />
      <QueryState
        query={query}
        skeleton={<ListDetailSkeleton />}
        isEmpty={(lounges) => lounges.length === 0}
        empty={<EmptyState icon={Building} title={t('empty.title')} message={t('empty.message')} />}
      >
        {(lounges) => (
          <ListDetail
            detail={detail}
            dialogTitle={t('detail.title')}
            onCloseDetail={() => setSelectedId(null)}
            list={
              <List
                {...refreshProps}
                data={lounges}
                keyExtractor={(lounge) => lounge.id}
                renderItem={({ item: lounge }) => (
                  <ListRow
                    leading={<AirportMark code={lounge.airportIata} />}
                    title={lounge.name}
                    subtitle={joinDetails(lounge.terminal, t('seats', { count: lounge.capacity }))}
                    badge={lounge.lat === null && <Badge tone="warning" label={t('noLocation')} />}
                    isSelected={lounge.id === selectedLounge?.id}
                    onPress={() => setSelectedId(lounge.id)}
                  />
                )}
              />
            }
          />
        )}
      </QueryState>
      {formTarget && (
        <LoungeFormDialog
          lounge={formTarget === 'new' ? null : formTarget}
          onSaved={actions.finishForm}
          onClose={() => setFormTarget(null)}
        />
      )}
      {isInviting && (
        <UserFormDialog
          user={null}
          lounges={query.data ?? []}
          onSaved={actions.closeInvitation}
          onClose={actions.closeInvitation}
        />
      )}
    </Screen>
  );
}
