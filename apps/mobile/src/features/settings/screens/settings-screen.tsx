import Constants from 'expo-constants';
import { useRouter } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChangePasswordDialog } from '@/features/users/components/change-password-dialog';
import { IconTile, ListRow, Screen, Section, Text } from '@/shared/components/ui';
import { joinDetails } from '@/shared/lib/join-details';
import { selectLounge, useAppSelector } from '@/store';

import { PreferencesSection } from '../components/preferences-section';
import { ProfileCard } from '../components/profile-card';

export function SettingsScreen() {
  const { t } = useTranslation('settings');
  const router = useRouter();
  const lounge = useAppSelector(selectLounge);
  const [isChangingPassword, setIsChangingPassword] = useState(false);

  return (
    <Screen title={t('title')} layout="form">
      <ProfileCard />
      <Section title={t('account')}>
        <ListRow
          title={t(lounge ? 'switchLounge' : 'chooseLounge')}
          subtitle={lounge ? joinDetails(lounge.name, lounge.airportIata) : undefined}
          leading={<IconTile icon={ArrowLeftRight} />}
          hasChevron
          onPress={() => router.push('/select-lounge')}
        />
        <ListRow
          title={t('changePassword')}
          leading={<IconTile icon={KeyRound} />}
          hasChevron
          onPress={() => setIsChangingPassword(true)}
        />
      </Section>
      <PreferencesSection />
      <Text variant="caption" color="muted" className="text-center">
        {t('version', { version: Constants.expoConfig?.version ?? '' })}
      </Text>
      {isChangingPassword && <ChangePasswordDialog onClose={() => setIsChangingPassword(false)} />}
    </Screen>
  );
}
