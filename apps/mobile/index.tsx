import './global.css';

import { registerRootComponent } from 'expo';

import { AppRoot } from '@/app-root';
import { parseApiUrl } from '@/shared/lib/api-url';
import { nativeAdapters } from '@/shared/platform/native';

const apiUrl = parseApiUrl(process.env.EXPO_PUBLIC_API_URL);

function App() {
  return <AppRoot adapters={nativeAdapters} apiUrl={apiUrl} />;
}

registerRootComponent(App);
