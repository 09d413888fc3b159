import { BleManager, State } from 'react-native-ble-plx';

import type { RadioState, Unsubscribe } from '../types';

/** `Unknown` and `Resetting` are absent: another state follows them. */
const RADIO_STATES: Partial<Record<State, RadioState>> = {
  [State.PoweredOn]: 'on',
  [State.PoweredOff]: 'off',
  [State.Unauthorized]: 'unauthorized',
  [State.Unsupported]: 'unsupported',
};

let manager: BleManager | undefined;

/** Creates the manager on first use, because creating it shows the permission prompt on iOS. */
export function getManager(): BleManager {
  manager ??= new BleManager();
  return manager;
}

export function hasManager(): boolean {
  return manager !== undefined;
}

export function watchRadio(listener: (state: RadioState) => void): Unsubscribe {
  const emitCurrentState = true;
  const subscription = getManager().onStateChange((state) => {
    const radioState = RADIO_STATES[state];
    if (radioState) listener(radioState);
  }, emitCurrentState);
  return () => subscription.remove();
}

/** A new manager rejects every operation until it has reported its first state. */
export function waitForRadioState(): Promise<RadioState> {
  return new Promise((resolve) => {
    const unsubscribe = watchRadio((state) => {
      unsubscribe();
      resolve(state);
    });
  });
}
