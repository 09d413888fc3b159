import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Linking, Platform, TextInput } from 'react-native';

import type { SystemAdapter } from '../types';

const KEEP_AWAKE_TAG = 'front-desk';

/** Android rejects both keep-awake calls while its activity is destroyed; the flag is gone too. */
function ignoreMissingActivity(): void {}

export const system: SystemAdapter = {
  openSettings: () => void Linking.openSettings(),
  openBluetoothSettings() {
    // iOS lets an app open only its own page of Settings.
    if (Platform.OS === 'android') void Linking.sendIntent('android.settings.BLUETOOTH_SETTINGS');
    else void Linking.openSettings();
  },
  hasFocusedTextInput: () => TextInput.State.currentlyFocusedInput() !== null,
  keepScreenAwake() {
    activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(ignoreMissingActivity);
    return () => void deactivateKeepAwake(KEEP_AWAKE_TAG).catch(ignoreMissingActivity);
  },
};
