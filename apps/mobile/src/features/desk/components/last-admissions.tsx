import { useRouter } from 'expo-router';
import Armchair from 'lucide-react-native/icons/armchair';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getCabinClass } from '@/domain/cabins';
import { formatCustomerName } from '@/domain/names';
import { formatFlightNumber } from '@/domain/normalization';
import { PendingBadge, selectIsFirstSyncRunning } from '@/features/sync';
import {
  Badge,
  Button,
  EmptyState,
  ListRow,
  ListSkeleton,
  PartnerMark,
  Section,
  Text,
} from '@/shared/components/ui';
import { useFormatters } from '@/shared/i18n';
import { joinDetails } from '@/shared/lib/join-details';
import { useLayout } from '@/shared/lib/use-layout';
import { useOpenTab } from '@/shared/lib/use-open-tab';
import { type DeskVisit, selectHasSynced, selectPartnersById, useAppSelector } from '@/store';

import { useAdmissionsToday } from '../lib/use-admissions-today';

const ROW_COUNT = 10;
/** Ten rows fit a window that is 768 high. They share any height beyond that. */
const MIN_ROW_HEIGHT = 56;

export const LastAdmissions = memo(function LastAdmissions({ className }: { className?: string }) {
  const { t } = useTranslation(['desk', 'common']);
  const { isWide } = useLayout();
  const openTab = useOpenTab();
  const visits = useAdmissionsToday().slice(0, ROW_COUNT);
  const missingRowCount = ROW_COUNT - visits.length;
  const seeAll = (
    <Button
      variant="ghost"
      label={t('common:actions.seeAll')}
      onPress={() => openTab('/in-lounge')}
      className="-my-2 px-0"
    />
  );

  return (
    <Section
      title={t('lastAdmissions.title')}
      action={visits.length > 0 && seeAll}
      className={className}
    >
      {visits.map((visit) => (
        <AdmissionRow key={visit.id} visit={visit} />
      ))}
      {visits.length === 0 ? (
        <NoAdmissions />
      ) : (
        isWide && (
          <View style={{ flexGrow: missingRowCount, height: missingRowCount * MIN_ROW_HEIGHT }} />
        )
      )}
    </Section>
  );
});

function NoAdmissions() {
  const { t } = useTranslation('desk');
  const hasSynced = useAppSelector(selectHasSynced);
  const isFirstSyncRunning = useAppSelector(selectIsFirstSyncRunning);

  if (hasSynced) {
    return (
      <EmptyState
        icon={Armchair}
        title={t('lastAdmissions.emptyTitle')}
        message={t('lastAdmissions.emptyMessage')}
        className="py-4"
      />
    );
  }
  if (isFirstSyncRunning) {
    // The skeleton takes only the remaining height, so that it does not make the screen scroll.
    return (
      <View className="h-0 grow">
        <ListSkeleton rowCount={ROW_COUNT} />
      </View>
    );
  }
  return <EmptyState icon={CloudOff} tone="neutral" title={t('lastAdmissions.unavailableTitle')} />;
}

function AdmissionRow({ visit }: { visit: DeskVisit }) {
  const { t } = useTranslation(['desk', 'common']);
  const { formatTime } = useFormatters();
  const { isWide } = useLayout();
  const router = useRouter();
  const partner = useAppSelector((state) => selectPartnersById(state)[visit.partnerId ?? '']);
  const guestCount = visit.guestsFree + visit.guestsPaid;
  const basis =
    visit.docType === 'boardingPass'
      ? joinDetails(
          visit.flightNo && formatFlightNumber(visit.flightNo),
          visit.tier ?? (visit.cabin && t(`cabins.${getCabinClass(visit.cabin)}`)),
        )
      : joinDetails(partner?.name, visit.tier ?? t(`common:docTypes.${visit.docType}`));

  return (
    <ListRow
      title={formatCustomerName(visit.customerName)}
      subtitle={joinDetails(
        basis,
        guestCount > 0 ? t('lastAdmissions.guests', { count: guestCount }) : null,
      )}
      leading={<PartnerMark partner={partner} />}
      trailing={
        <>
          {visit.isPending && <PendingBadge />}
          {!visit.isPending && visit.verdict === 'overridden' && (
            <Badge tone="accent" label={t('common:verdicts.overridden')} />
          )}
          <Text color="muted" isTabular>
            {formatTime(visit.checkInAt)}
          </Text>
        </>
      }
      // A pending visit has no record on the server to open yet.
      onPress={visit.isPending ? undefined : () => router.push(`/visits/${visit.id}`)}
      className={isWide ? 'min-h-14 grow py-1.5' : 'min-h-[68px]'}
    />
  );
}
