import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { getTabOption } from './tab-options';

const DEFAULT_API_PORT = 8000;

function getDevHost(): string {
  if (Platform.OS === 'web') return window.location.hostname;
  return Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
}

export const apiUrl =
  getTabOption('apiUrl') ??
  process.env.EXPO_PUBLIC_API_URL ??
  `http://${getDevHost()}:${DEFAULT_API_PORT}`;
