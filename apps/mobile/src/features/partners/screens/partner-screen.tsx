import { useLocalSearchParams, useRouter } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useGetPartnerQuery } from '@/shared/api';
import {
  Banner,
  HeaderAction,
  ListSkeleton,
  Menu,
  QueryState,
  Screen,
} from '@/shared/components/ui';
import { useLayout } from '@/shared/lib/use-layout';
import { usePullToRefresh } from '@/shared/lib/use-refresh';

import { CardSkeleton } from '../components/card-grid';
import { ContractList } from '../components/contract-list';
import { PartnerSummary } from '../components/partner-summary';
import { usePartnerActivation } from '../lib/use-partner-activation';
import { useToday } from '../lib/use-today';

function Columns({ summary, contracts }: { summary: ReactNode; contracts: ReactNode }) {
  const { isWide } = useLayout();
  return (
    <View className={isWide ? 'flex-row items-start gap-8' : 'gap-6'}>
      <View className={isWide ? 'w-[340px]' : undefined}>{summary}</View>
      <View className={isWide ? 'flex-1' : undefined}>{contracts}</View>
    </View>
  );
}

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
    <Screen title={loadedPartner?.name ?? t('detail.title')} actions={actions} {...refreshProps}>
      <QueryState
        query={query}
        skeleton={<Columns summary={<CardSkeleton />} contracts={<ListSkeleton rowCount={3} />} />}
      >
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
            <Columns
              summary={<PartnerSummary partner={partner} today={today} />}
              contracts={<ContractList partner={partner} today={today} />}
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
