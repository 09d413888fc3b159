import { Stack } from 'expo-router';
import { View } from 'react-native';

import { UnconfirmedWriteDialog } from '@/features/sync';
import { useLayout } from '@/shared/lib/use-layout';

import { NavigationRail } from './navigation-rail';

export function SignedInLayout() {
  const { isTablet } = useLayout();
  return (
    <View className="flex-1 flex-row">
      {isTablet && <NavigationRail />}
      <View className="flex-1">
        <Stack screenOptions={{ headerShown: false }} />
      </View>
      <UnconfirmedWriteDialog />
    </View>
  );
}
