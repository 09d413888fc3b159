import { useEffect } from 'react';

import type {
  FeedbackKind,
  LocationFix,
  NamedFile,
  PermissionAdapter,
  PermissionStatus,
  PlatformAdapters,
  ScannerProps,
  SharedFile,
} from '@/shared/platform';

import { createFakeBluetooth } from './fake-bluetooth';
import { createObservable } from './observable';

type KeyValueStorage = Pick<Storage, 'getItem' | 'setItem' | 'removeItem'>;
type TextFile = { name: string; text: string };

function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getItem: (key) => values.get(key) ?? null,
    setItem: (key, value) => void values.set(key, value),
    removeItem: (key) => void values.delete(key),
  };
}

/** A request grants an `undetermined` permission and leaves any other status as it is. */
function createFakePermission(storage: KeyValueStorage, key: string) {
  const getStatus = () => (storage.getItem(key) ?? 'granted') as PermissionStatus;
  const setStatus = (status: PermissionStatus) => storage.setItem(key, status);
  const adapter: PermissionAdapter = {
    getPermission: async () => getStatus(),
    requestPermission: async () => {
      if (getStatus() === 'undetermined') setStatus('granted');
      return getStatus();
    },
  };
  return { adapter, setStatus };
}

/**
 * Creates in-memory platform adapters and the controls that drive them, for Jest and the browser
 * preview. Permissions and secure storage are kept in `storage`.
 */
export function createFakeDevice(storage: KeyValueStorage = createMemoryStorage()) {
  const cameraPermission = createFakePermission(storage, 'fakeDevice.cameraPermission');
  const locationPermission = createFakePermission(storage, 'fakeDevice.locationPermission');
  const bluetoothPermission = createFakePermission(storage, 'fakeDevice.bluetoothPermission');
  const bluetooth = createFakeBluetooth(bluetoothPermission.adapter);
  const connectivity = createObservable(true);
  const locationFix = createObservable<LocationFix | 'unavailable' | null>({
    latitude: 51.47,
    longitude: -0.4543,
    accuracy: 12,
  });
  const scanListeners = new Set<ScannerProps['onScan']>();
  const vibrations: FeedbackKind[] = [];
  const sounds: FeedbackKind[] = [];
  const printedHtml: string[] = [];
  const printedFiles: NamedFile[] = [];
  const sharedFiles: SharedFile[] = [];
  const systemState = { openSettingsCount: 0, isScreenKeptAwake: false };
  let pickedFile: TextFile | null = null;

  function FakeScanner({ onScan }: ScannerProps) {
    useEffect(() => {
      scanListeners.add(onScan);
      return () => void scanListeners.delete(onScan);
    }, [onScan]);
    return null;
  }

  const adapters: PlatformAdapters = {
    camera: { ...cameraPermission.adapter, Scanner: FakeScanner },
    bluetooth: bluetooth.adapter,
    location: {
      ...locationPermission.adapter,
      watchPosition: (onFix, onError) =>
        locationFix.subscribe((fix) => {
          if (fix === 'unavailable') onError();
          else if (fix) onFix(fix);
        }),
    },
    secureStorage: {
      getItem: async (key) => storage.getItem(`fakeDevice.secure.${key}`),
      setItem: async (key, value) => storage.setItem(`fakeDevice.secure.${key}`, value),
      removeItem: async (key) => storage.removeItem(`fakeDevice.secure.${key}`),
    },
    connectivity: { subscribe: connectivity.subscribe },
    feedback: {
      vibrate: (kind) => void vibrations.push(kind),
      playSound: (kind) => void sounds.push(kind),
    },
    system: {
      openSettings: () => void (systemState.openSettingsCount += 1),
      openBluetoothSettings: () => void (systemState.openSettingsCount += 1),
      hasFocusedTextInput: () => false,
      keepScreenAwake: () => {
        systemState.isScreenKeptAwake = true;
        return () => void (systemState.isScreenKeptAwake = false);
      },
    },
    files: {
      pickCsvFile: async () => {
        if (!pickedFile) return null;
        const { name, text } = pickedFile;
        return { name, size: text.length, readText: async () => text };
      },
    },
    documents: {
      printHtml: async (html) => void printedHtml.push(html),
      printPdf: async (file) => void printedFiles.push(file),
      shareFile: async (file) => void sharedFiles.push(file),
    },
  };

  return {
    adapters,
    bluetooth,
    vibrations,
    sounds,
    printedHtml,
    printedFiles,
    sharedFiles,
    systemState,
    setCameraPermission: cameraPermission.setStatus,
    setBluetoothPermission: bluetoothPermission.setStatus,
    setLocationPermission: locationPermission.setStatus,
    setLocationFix: locationFix.setValue,
    setOnline: connectivity.setValue,
    setPickedFile: (file: TextFile | null) => void (pickedFile = file),
    /** Returns false when no camera is running. */
    presentScan(text: string): boolean {
      const listeners = [...scanListeners];
      listeners.forEach((listener) => listener(text));
      return listeners.length > 0;
    },
  };
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;
