import { useLocalSearchParams, useRouter } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import { useToday } from '@/features/lounges/lib/use-today';
import { useGetPartnerQuery } from '@/shared/api';
import { Banner, HeaderAction, Menu, QueryState, Screen } from '@/shared/components/ui';
import { usePullToRefresh } from '@/shared/lib/use-refresh';

import { ContractList } from '../components/contract-list';
import { PartnerSkeleton } from '../components/partner-skeletons';
import { PartnerSummary } from '../components/partner-summary';
import { usePartnerActivation } from '../lib/use-partner-activation';

export function PartnerScreen() {
  const { t } = useTranslation(['partners', 'common']);
  const { partnerId } = useLocalSearchParams<{ partnerId: string }>();
  const router = useRouter();
  const today = useToday();
  const query = useGetPartnerQuery({ partnerId });
  const refreshProps = usePullToRefresh(query.refetch);
  const { deactivatePartner, reactivatePartner, isReactivating } = usePartnerActivation();
  const loadedPartner = query.currentData;

  const actions = loadedPartner && (
    <>
      <HeaderAction
        icon={Pencil}
        variant="neutral"
        label={t('common:actions.edit')}
        onPress={() => router.push(`/partners/${partnerId}/edit`)}
      />
      {loadedPartner.active && (
        <Menu
          label={t('detail.menu')}
          items={[
            {
              icon: Ban,
              label: t('activation.deactivate'),
              isDestructive: true,
              onPress: () => deactivatePartner(loadedPartner),
            },
          ]}
        />
      )}
    </>
  );

  return (
    <Screen title={t('detail.title')} actions={actions} {...refreshProps}>
      <QueryState query={query} skeleton={<PartnerSkeleton />}>
        {(partner) => (
          <>
            {!partner.active && (
              <Banner
                tone="warning"
                title={t('inactive')}
                message={t('activation.inactiveEffect')}
                action={{
                  label: t('activation.reactivate'),
                  isBusy: isReactivating,
                  onPress: () => reactivatePartner(partner),
                }}
              />
            )}
            <PartnerSummary partner={partner} today={today} />
            <ContractList partner={partner} today={today} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
