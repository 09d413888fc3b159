import { Platform } from 'react-native';

/** Reads a query parameter and remembers it for the browser tab, as navigation drops the query. */
export function getTabOption(name: 'apiUrl' | 'panel'): string | null {
  if (Platform.OS !== 'web') return null;
  const requestedValue = new URLSearchParams(window.location.search).get(name);
  if (requestedValue) sessionStorage.setItem(name, requestedValue);
  return sessionStorage.getItem(name);
}
