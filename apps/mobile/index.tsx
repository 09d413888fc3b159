import './global.css';

import { registerRootComponent } from 'expo';

import { AppRoot } from '@/app-root';
import { nativeAdapters } from '@/shared/platform/native';

// metro.config.js has checked the value.
const apiUrl = String(process.env.EXPO_PUBLIC_API_URL).replace(/\/+$/, '');

function App() {
  return <AppRoot adapters={nativeAdapters} apiUrl={apiUrl} />;
}

registerRootComponent(App);
