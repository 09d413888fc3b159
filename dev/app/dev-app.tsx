import { AppRoot } from '@/app-root';
import { nativeAdapters } from '@/shared/platform/native';

import { apiUrl } from './api-url';
import { fakeDevice } from './browser-device';

export function DevApp() {
  return <AppRoot adapters={fakeDevice?.adapters ?? nativeAdapters} apiUrl={apiUrl} />;
}
