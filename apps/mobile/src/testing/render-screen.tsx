import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { type RenderOptions, renderRoutes } from './render-routes';

type RenderScreenOptions = RenderOptions & {
  /** The screen's route pattern, such as `partners/[partnerId]`; `url` supplies its parameters. */
  route?: string;
};

/** Mounts one screen. Every other URL renders nothing, so that navigation can be asserted. */
export function renderScreen(element: ReactElement, options: RenderScreenOptions = {}) {
  const { route = 'screen-under-test', url = `/${route}` } = options;
  const routes = {
    _layout: () => <Stack screenOptions={{ headerShown: false }} />,
    index: () => null,
    '[...path]': () => null,
    [route]: () => element,
  };
  return renderRoutes(routes, { ...options, url });
}
