import type { AxiosAdapter } from 'axios';

import type { ConnectivityAdapter, SecureStorageAdapter } from '@/shared/platform/types';

/** The subset of AsyncStorage that the store uses. */
export interface KeyValueStorage {
  getAllKeys: () => Promise<readonly string[]>;
  multiGet: (keys: string[]) => Promise<readonly (readonly [string, string | null])[]>;
  multiSet: (entries: [string, string][]) => Promise<void>;
  multiRemove: (keys: string[]) => Promise<void>;
}

export interface Clock {
  getDeviceTimeMs: () => number;
  /** Returns a function that cancels the timer. */
  startTimer: (callback: () => void, delayMs: number) => () => void;
}

export interface SocketHandlers {
  onOpen: () => void;
  onMessage: (text: string) => void;
  onClose: (code: number) => void;
}

export interface Socket {
  send: (text: string) => void;
  close: () => void;
}

/** Everything outside the process that the store uses. None of it requires React Native. */
export interface StoreDependencies {
  apiUrl: string;
  storage: KeyValueStorage;
  secureStorage: SecureStorageAdapter;
  connectivity: ConnectivityAdapter;
  clock: Clock;
  createSocket: (url: string, handlers: SocketHandlers) => Socket;
  generateId: () => string;
  httpAdapter?: AxiosAdapter;
}
