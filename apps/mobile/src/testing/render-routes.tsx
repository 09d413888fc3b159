import { render, waitFor } from '@testing-library/react-native';
import { ExpoRoot, useGlobalSearchParams, usePathname } from 'expo-router';
import { getMockContext, type MockContextConfig } from 'expo-router/testing-library';

import { AppProviders } from '@/app-providers';
import { createFakeServer, createTestDependencies } from '@/store/testing';

import { createFakeDevice, type FakeDevice } from './fake-device';

export type RenderOptions = {
  server?: ReturnType<typeof createFakeServer>;
  device?: FakeDevice;
  isSignedIn?: boolean;
  hasLounge?: boolean;
  hasSynced?: boolean;
  /** Values that are in the device's storage before the app starts, by key. */
  storedValues?: Record<string, string>;
  url?: string;
};

/**
 * Mounts `routes` inside the real providers and resolves once the store has loaded. Unlike
 * expo-router's `renderRouter`, it keeps real timers.
 */
export async function renderRoutes(routes: MockContextConfig, options: RenderOptions) {
  const { server = createFakeServer(), device = createFakeDevice(), url = '/' } = options;
  const { isSignedIn = true, hasLounge = isSignedIn, hasSynced } = options;
  const dependencies = await createTestDependencies(server, { isSignedIn, hasLounge, hasSynced });
  await dependencies.storage.multiSet(Object.entries(options.storedValues ?? {}));
  const storeDependencies = { ...dependencies, connectivity: device.adapters.connectivity };
  const onRouteRender = jest.fn<void, [{ pathname: string; params: object }]>();

  function RouteObserver() {
    onRouteRender({ pathname: usePathname(), params: useGlobalSearchParams() });
    return null;
  }

  const view = render(
    <AppProviders adapters={device.adapters} storeDependencies={storeDependencies}>
      <ExpoRoot context={getMockContext(routes)} location={url} />
      <RouteObserver />
    </AppProviders>,
  );
  await waitFor(() => expect(onRouteRender).toHaveBeenCalled());

  // The `toHavePathname` and `toHaveSearchParams` matchers call these on `screen`.
  Object.assign(view, {
    getPathname: () => onRouteRender.mock.lastCall?.[0].pathname,
    getSearchParams: () => onRouteRender.mock.lastCall?.[0].params,
  });
  return { server, device, dependencies };
}
