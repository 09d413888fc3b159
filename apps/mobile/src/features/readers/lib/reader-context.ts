import { createContext, useContext } from 'react';

import type { DeviceInput } from '@/shared/api';
import type { Unsubscribe } from '@/shared/platform';
import type { Settings } from '@/store';

export type ReaderStatus = 'connecting' | 'connected' | 'disconnected';
export type PairedReader = NonNullable<Settings['pairedReader']> & { status: ReaderStatus };
export type PairingFailure = { name: string; cause: 'unsupported' | 'unreachable' };

export type BluetoothReader = {
  pairedReader: PairedReader | null;
  /** The device being paired. It becomes `pairedReader` once it has connected. */
  candidate: DeviceInput | null;
  pairingFailure: PairingFailure | null;
  isReconnecting: boolean;
  pairReader: (device: DeviceInput) => void;
  forgetReader: () => void;
  reconnectReader: () => Promise<void>;
  subscribeToReads: (listener: (text: string) => void) => Unsubscribe;
};

export const ReaderContext = createContext<BluetoothReader | null>(null);

export function useBluetoothReader(): BluetoothReader {
  const reader = useContext(ReaderContext);
  if (!reader) throw new Error('useBluetoothReader was called outside ReaderProvider.');
  return reader;
}
