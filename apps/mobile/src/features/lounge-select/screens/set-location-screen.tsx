import { useLocalSearchParams } from 'expo-router';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { type Lounge, useListLoungesQuery } from '@/shared/api';
import { EmptyState, QueryState, Screen, Skeleton } from '@/shared/components/ui';
import { joinDetails } from '@/shared/lib/join-details';
import { usePermission, usePlatform } from '@/shared/platform';

import { LocationForm } from '../components/location-form';

const skeleton = <Skeleton className="h-64 rounded-card" />;

function PermissionGate({ lounge }: { lounge: Lounge }) {
  const { t } = useTranslation(['loungeSelect', 'common']);
  const { location, system } = usePlatform();
  const { status, requestPermission } = usePermission(location);

  useEffect(() => {
    if (status === 'undetermined') void requestPermission();
  }, [status, requestPermission]);

  if (status === null) return skeleton;
  if (status === 'granted') return <LocationForm lounge={lounge} />;
  return (
    <EmptyState
      icon={MapPinOff}
      tone="warning"
      title={t('location.denied.title')}
      message={t('location.denied.message')}
      action={
        status === 'blocked'
          ? { label: t('common:actions.openSettings'), onPress: system.openSettings }
          : { label: t('location.denied.allow'), onPress: requestPermission }
      }
    />
  );
}

export function SetLocationScreen() {
  const { t } = useTranslation(['loungeSelect', 'common']);
  const { loungeId } = useLocalSearchParams<{ loungeId: string }>();
  const query = useListLoungesQuery();
  const lounge = query.data?.find(({ id }) => id === loungeId);

  return (
    <Screen
      title={t('setLocation')}
      subtitle={joinDetails(lounge?.name, lounge?.airportIata)}
      layout="form"
    >
      <QueryState query={query} skeleton={skeleton}>
        {() =>
          lounge ? (
            <PermissionGate lounge={lounge} />
          ) : (
            <EmptyState
              icon={SearchX}
              title={t('common:errors.notFound.title')}
              message={t('common:errors.notFound.message')}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
