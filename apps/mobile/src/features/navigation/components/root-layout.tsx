import { Stack, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useMemo } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/shared/theme';
import { createNavigationTheme } from '@/shared/theme/library-themes';

import { ACCESS, useCanAccess } from '../lib/access';

export function RootLayout() {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const insets = useSafeAreaInsets();
  const canAccess = useCanAccess();
  const isSignedIn = canAccess(ACCESS.signedIn);

  useEffect(() => {
    SplashScreen.hide();
  }, []);

  return (
    <ThemeProvider value={navigationTheme}>
      <View className="flex-1" style={{ paddingLeft: insets.left, paddingRight: insets.right }}>
        <Stack screenOptions={{ headerShown: false }}>
          {/* A guarded route falls back to the first screen, which redirects. */}
          <Stack.Screen name="index" options={{ animation: 'none' }} />
          <Stack.Protected guard={!isSignedIn}>
            <Stack.Screen name="(signed-out)" options={{ animation: 'fade' }} />
          </Stack.Protected>
          <Stack.Protected guard={isSignedIn}>
            <Stack.Screen name="select-lounge" options={{ animation: 'fade' }} />
            <Stack.Screen name="(signed-in)" options={{ animation: 'fade' }} />
          </Stack.Protected>
          <Stack.Protected guard={canAccess(ACCESS.admin)}>
            <Stack.Screen name="set-location/[loungeId]" />
          </Stack.Protected>
        </Stack>
      </View>
    </ThemeProvider>
  );
}
