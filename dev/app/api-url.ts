import Constants from 'expo-constants';
import { Platform } from 'react-native';

const DEFAULT_API_PORT = 8000;
const API_URL_PARAMETER = 'apiUrl';

/** Reads `?apiUrl=` and remembers it for the browser tab, because navigation drops the query. */
function getTabApiUrl(): string | null {
  const requestedUrl = new URLSearchParams(window.location.search).get(API_URL_PARAMETER);
  if (requestedUrl) sessionStorage.setItem(API_URL_PARAMETER, requestedUrl);
  return sessionStorage.getItem(API_URL_PARAMETER);
}

function getDevHost(): string {
  if (Platform.OS === 'web') return window.location.hostname;
  return Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
}

export const apiUrl =
  (Platform.OS === 'web' ? getTabApiUrl() : null) ??
  process.env.EXPO_PUBLIC_API_URL ??
  `http://${getDevHost()}:${DEFAULT_API_PORT}`;
