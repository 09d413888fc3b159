import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type Lounge, useSetLoungeLocationMutation } from '@/shared/api';
import { FormError } from '@/shared/components/form';
import { Banner, Button, EmptyState, Text, useSnackbar } from '@/shared/components/ui';
import { useErrorMessage } from '@/shared/lib/use-error-message';
import { useGoBack } from '@/shared/lib/use-go-back';
import { useLayout } from '@/shared/lib/use-layout';

import { isAccurateFix, useLocationFix } from '../lib/use-location-fix';
import { FixCard } from './fix-card';

export function LocationForm({ lounge }: { lounge: Lounge }) {
  const { t } = useTranslation(['loungeSelect', 'common']);
  const { fix, isUnavailable, needsAdvice, restartWatch } = useLocationFix();
  const [setLoungeLocation, { isLoading, error }] = useSetLoungeLocationMutation();
  const getErrorMessage = useErrorMessage();
  const showSnackbar = useSnackbar();
  const { isTablet } = useLayout();
  const goBack = useGoBack();

  async function saveLocation() {
    if (!isAccurateFix(fix)) return;
    const result = await setLoungeLocation({
      loungeId: lounge.id,
      locationInput: { lat: fix.latitude, lng: fix.longitude, accuracyM: fix.accuracy },
    });
    if (result.error) return;
    showSnackbar({ message: t('location.saved', { name: lounge.name }) });
    goBack();
  }

  if (isUnavailable) {
    return (
      <EmptyState
        icon={LocateOff}
        tone="warning"
        title={t('location.unavailable.title')}
        message={t('location.unavailable.message')}
        action={{ label: t('common:actions.retry'), onPress: restartWatch }}
      />
    );
  }
  return (
    <View className={isTablet ? 'grow justify-center gap-6 pb-16' : 'gap-6'}>
      {lounge.lat !== null && <Banner message={t('location.replacesSaved')} />}
      <FixCard fix={fix} />
      {needsAdvice && <Banner tone="warning" message={t('location.advice')} />}
      {error && <FormError message={getErrorMessage(error)} />}
      <Button
        size="large"
        icon={MapPin}
        label={t('location.save')}
        isBusy={isLoading}
        isDisabled={!isAccurateFix(fix)}
        onPress={saveLocation}
      />
      <Text variant="caption" color="muted" className="-mt-2 text-center">
        {t('location.privacy')}
      </Text>
    </View>
  );
}
