import { useRouter } from 'expo-router';
import Armchair from 'lucide-react-native/icons/armchair';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type Lounge, useListLoungesQuery } from '@/shared/api';
import {
  Banner,
  EmptyState,
  ErrorState,
  OfflineBanner,
  Skeleton,
  SkeletonGroup,
} from '@/shared/components/ui';
import {
  loungeSelected,
  selectAssignedLounges,
  selectIsOnline,
  selectLounge,
  useAppDispatch,
  useAppSelector,
  useHasRole,
} from '@/store';

import { LoungeOption } from './lounge-option';

const STATE_CARD_CLASSES = 'grow-0 rounded-card border border-divider bg-surface';

function MissingLocationNotice({ lounge }: { lounge: Lounge }) {
  const { t } = useTranslation('loungeSelect');
  const router = useRouter();
  const isAdmin = useHasRole('admin');
  if (!isAdmin) return <Banner tone="warning" message={t('notConfigured')} />;
  return (
    <Banner
      tone="accent"
      icon={MapPin}
      message={t('locationNeeded')}
      action={{ label: t('setLocation'), onPress: () => router.push(`/set-location/${lounge.id}`) }}
    />
  );
}

function NoLounges({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation('loungeSelect');
  const router = useRouter();
  const isAdmin = useHasRole('admin');
  const action = isAdmin
    ? { label: t('empty.setUp'), icon: Plus, onPress: () => router.dismissTo('/lounges') }
    : { label: t('empty.checkAgain'), icon: RotateCw, onPress: onRetry };
  return (
    <EmptyState
      icon={Armchair}
      title={t('empty.title')}
      message={t(isAdmin ? 'empty.adminMessage' : 'empty.staffMessage')}
      action={action}
      className={STATE_CARD_CLASSES}
    />
  );
}

export function LoungeList() {
  const router = useRouter();
  const dispatch = useAppDispatch();
  // The query refreshes the persisted list, which is what makes this screen work offline.
  const query = useListLoungesQuery();
  const lounges = useAppSelector(selectAssignedLounges);
  const currentLounge = useAppSelector(selectLounge);
  const isOnline = useAppSelector(selectIsOnline);
  const [unconfiguredLoungeId, setUnconfiguredLoungeId] = useState<string | null>(null);

  function openLounge(lounge: Lounge) {
    if (lounge.lat === null) {
      setUnconfiguredLoungeId(lounge.id);
      return;
    }
    dispatch(loungeSelected(lounge));
    router.dismissTo('/desk');
  }

  if (lounges.length === 0 && query.isFetching) {
    return (
      <SkeletonGroup className="gap-3">
        <Skeleton className="h-20 rounded-card" />
        <Skeleton className="h-20 rounded-card" />
      </SkeletonGroup>
    );
  }
  if (lounges.length === 0) {
    return query.error ? (
      <ErrorState error={query.error} onRetry={query.refetch} className={STATE_CARD_CLASSES} />
    ) : (
      <NoLounges onRetry={query.refetch} />
    );
  }
  return (
    <View className="gap-3">
      {!isOnline && <OfflineBanner updatedAt={query.fulfilledTimeStamp} />}
      {lounges.map((lounge) => (
        <Fragment key={lounge.id}>
          <LoungeOption
            lounge={lounge}
            isCurrent={lounge.id === currentLounge?.id}
            onPress={() => openLounge(lounge)}
          />
          {lounge.id === unconfiguredLoungeId && lounge.lat === null && (
            <MissingLocationNotice lounge={lounge} />
          )}
        </Fragment>
      ))}
    </View>
  );
}
