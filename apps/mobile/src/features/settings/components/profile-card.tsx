import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSignOut } from '@/features/auth/lib/use-sign-out';
import { Avatar, Button, Card, Text } from '@/shared/components/ui';
import { useLayout } from '@/shared/lib/use-layout';
import { selectUser, useAppSelector } from '@/store';

export function ProfileCard() {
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
        <Text variant="caption" color="muted">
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
