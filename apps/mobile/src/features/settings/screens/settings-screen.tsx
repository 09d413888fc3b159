import Constants from 'expo-constants';
import { useRouter } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSignOut } from '@/features/auth/lib/use-sign-out';
import {
  Avatar,
  Button,
  Card,
  IconTile,
  ListRow,
  Screen,
  Section,
  Text,
} from '@/shared/components/ui';
import { joinDetails } from '@/shared/lib/join-details';
import { useLayout } from '@/shared/lib/use-layout';
import { selectLounge, selectUser, useAppSelector } from '@/store';

import { PreferencesSection } from '../components/preferences-section';

function ProfileCard() {
  const { t } = useTranslation(['common', 'auth']);
  const { isTablet } = useLayout();
  const { requestSignOut, isSigningOut } = useSignOut();
  const user = useAppSelector(selectUser);
  if (!user) return null;
  return (
    <Card className="flex-row flex-wrap items-center gap-4">
      <Avatar name={user.name} size={56} />
      <View className="flex-1 gap-0.5">
        <Text variant="section">{user.name}</Text>
        <Text variant="caption" color="muted">
          {t(`roles.${user.role}`)}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={1}>
          {user.email}
        </Text>
      </View>
      <Button
        variant="dangerTonal"
        icon={LogOut}
        label={t('auth:signOut.action')}
        isBusy={isSigningOut}
        onPress={requestSignOut}
        className={isTablet ? undefined : 'w-full'}
      />
    </Card>
  );
}

export function SettingsScreen() {
  const { t } = useTranslation('settings');
  const router = useRouter();
  const lounge = useAppSelector(selectLounge);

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
          onPress={() => router.push('/change-password')}
        />
      </Section>
      <PreferencesSection />
      <Text variant="caption" color="muted" className="text-center">
        {t('version', { version: Constants.expoConfig?.version ?? '' })}
      </Text>
    </Screen>
  );
}
