import { useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { type PropsWithChildren, useMemo } from 'react';
import { View } from 'react-native';

import { ScreenPlacementContext } from '@/shared/components/ui';
import { useLayout } from '@/shared/lib/use-layout';
import { selectLounge, useAppSelector } from '@/store';

import { DESTINATIONS, MORE_DESTINATION } from '../lib/destinations';
import { useDestinations } from '../lib/use-destinations';
import { CrashScreen } from '../screens/crash-screen';
import { AccessGuard } from './access-guard';
import { TabBar } from './tab-bar';

function TabScene({ routeName, children }: PropsWithChildren<{ routeName: string }>) {
  const { access } = DESTINATIONS.find(({ name }) => name === routeName) ?? MORE_DESTINATION;
  const { isTablet } = useLayout();
  const isFocused = useIsFocused();
  const loungeId = useAppSelector((state) => selectLounge(state)?.id);
  const isTopLevel = useDestinations().overflowDestinations.every(({ name }) => name !== routeName);
  const placement = useMemo(
    () => ({ isTopLevel, isAboveTabBar: !isTablet }),
    [isTopLevel, isTablet],
  );

  return (
    <AccessGuard access={access}>
      <ScreenPlacementContext value={placement}>
        {/* Tabs stay mounted; the key discards their state when the lounge changes. */}
        <View key={loungeId} className="flex-1" aria-hidden={!isFocused}>
          {children}
        </View>
      </ScreenPlacementContext>
    </AccessGuard>
  );
}

export function TabsLayout() {
  const { isTablet } = useLayout();
  return (
    <Tabs
      backBehavior="history"
      // A tab that fails to render leaves the navigation and the other tabs usable.
      unstable_screenErrorBoundary={CrashScreen}
      screenOptions={{ headerShown: false }}
      // On tablets the signed-in layout shows the rail, which also stays beside pushed screens.
      tabBar={() => (isTablet ? null : <TabBar />)}
      screenLayout={({ route, children }) => <TabScene routeName={route.name}>{children}</TabScene>}
    />
  );
}
