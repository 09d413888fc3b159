import { useRouter } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import Settings from 'lucide-react-native/icons/settings';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EntryLayout } from '@/features/auth/components/entry-layout';
import { useSignOut } from '@/features/auth/lib/use-sign-out';
import { Button, IconButton } from '@/shared/components/ui';
import { useGoBack } from '@/shared/lib/use-go-back';
import { selectLounge, selectUser, useAppSelector, useHasRole } from '@/store';

import { LoungeList } from '../components/lounge-list';

export function LoungeSelectScreen() {
  const { t } = useTranslation(['loungeSelect', 'auth', 'common']);
  const router = useRouter();
  const goBack = useGoBack();
  const user = useAppSelector(selectUser);
  const isAdmin = useHasRole('admin');
  const isSwitching = useAppSelector(selectLounge) !== null;
  const { requestSignOut, isSigningOut } = useSignOut();

  return (
    <EntryLayout
      title={t('title')}
      subtitle={t('signedInAs', { name: user?.name ?? '' })}
      action={
        isSwitching && <IconButton icon={X} label={t('common:actions.close')} onPress={goBack} />
      }
    >
      <LoungeList />
      <View className="flex-row flex-wrap gap-3">
        {isAdmin && (
          <Button
            variant="tonal"
            icon={Settings}
            label={t('administration')}
            onPress={() => router.dismissTo('/lounges')}
            className="grow"
          />
        )}
        <Button
          variant="neutral"
          icon={LogOut}
          label={t('auth:signOut.action')}
          isBusy={isSigningOut}
          onPress={requestSignOut}
          className="grow"
        />
      </View>
    </EntryLayout>
  );
}
