import { type RenderOptions, renderRoutes } from './render-routes';

/** Mounts the app's real routes. The path is relative to Jest's working directory. */
export function renderApp(options: RenderOptions = {}) {
  return renderRoutes('./src/app', options);
}
