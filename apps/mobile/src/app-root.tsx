import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { PropsWithChildren } from 'react';

import type { PlatformAdapters } from '@/shared/platform';
import { useAppFonts } from '@/shared/theme/use-app-fonts';

import { AppProviders } from './app-providers';

// The root layout hides the splash screen, after the fonts and the persisted state have loaded.
void SplashScreen.preventAutoHideAsync();

const routeContext = require.context('./app');

type AppRootProps = PropsWithChildren<{ adapters: PlatformAdapters; apiUrl: string }>;

/** `children` are rendered above the routes, inside all providers. */
export function AppRoot({ adapters, apiUrl, children }: AppRootProps) {
  const areFontsReady = useAppFonts();
  if (!areFontsReady) return null;

  const { secureStorage, connectivity } = adapters;
  return (
    <AppProviders adapters={adapters} storeDependencies={{ apiUrl, secureStorage, connectivity }}>
      <ExpoRoot context={routeContext} />
      {children}
    </AppProviders>
  );
}
