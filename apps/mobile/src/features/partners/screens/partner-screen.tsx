import { useLocalSearchParams, useRouter } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useToday } from '@/features/lounges/lib/use-today';
import { useGetPartnerQuery } from '@/shared/api';
import { Banner, HeaderAction, Menu, QueryState, Screen, Skeleton } from '@/shared/components/ui';
import { useLayout } from '@/shared/lib/use-layout';
import { usePullToRefresh } from '@/shared/lib/use-refresh';

import { CardSkeleton } from '../components/card-grid';
import { ContractList } from '../components/contract-list';
import { PartnerSummary } from '../components/partner-summary';
import { usePartnerActivation } from '../lib/use-partner-activation';

function Columns({ summary, contracts }: { summary: ReactNode; contracts: ReactNode }) {
  const { isWide } = useLayout();
  return (
    <View className={isWide ? 'flex-row gap-6' : 'gap-6'}>
      <View className={isWide ? 'w-[340px]' : undefined}>{summary}</View>
      <View className={isWide ? 'flex-1' : undefined}>{contracts}</View>
    </View>
  );
}

function ContractsSkeleton() {
  const { t } = useTranslation('common');

  return (
    <View accessible role="progressbar" aria-label={t('loading')} className="gap-4">
      <Skeleton className="my-3 h-5 w-28" />
      <Skeleton className="h-52 rounded-card" />
      <Skeleton className="h-52 rounded-card" />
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
        skeleton={<Columns summary={<CardSkeleton />} contracts={<ContractsSkeleton />} />}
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
