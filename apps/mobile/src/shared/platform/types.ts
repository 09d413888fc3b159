import type { ComponentType } from 'react';

/** After `denied` the app may ask again; after `blocked` only the system settings can grant. */
export type PermissionStatus = 'granted' | 'undetermined' | 'denied' | 'blocked';

export type Unsubscribe = () => void;

export type PermissionAdapter = {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
};

export type ScannerProps = {
  facing: 'back' | 'front';
  isTorchOn: boolean;
  /** Called repeatedly while a barcode stays in view. */
  onScan: (text: string) => void;
};

export type CameraAdapter = PermissionAdapter & {
  /** Fills its parent. The camera runs while the component is mounted. */
  Scanner: ComponentType<ScannerProps>;
};

/** `accuracy` is the radius of uncertainty in meters, or null when the device reports none. */
export type LocationFix = { latitude: number; longitude: number; accuracy: number | null };

export type LocationAdapter = PermissionAdapter & {
  /** Foreground only. `onError` is called when location services are off or fail. */
  watchPosition(onFix: (fix: LocationFix) => void, onError: () => void): Unsubscribe;
};

export type RadioState = 'on' | 'off' | 'unauthorized' | 'unsupported';

/** `rssi` is in dBm. `isLikelyReader` means that the device advertises a supported service. */
export type NearbyDevice = {
  bleId: string;
  name: string;
  rssi: number | null;
  isLikelyReader: boolean;
};

export type BluetoothLinkListeners = {
  /** Called with each notification, which may be any part of a read. */
  onData: (bytes: Uint8Array) => void;
  /** Called at most once, and never after `disconnect`. */
  onDisconnect: () => void;
};

export type BluetoothLink = { disconnect(): void };

export type BluetoothAdapter = PermissionAdapter & {
  /** Reports the current state, then every change. */
  watchRadio(listener: (state: RadioState) => void): Unsubscribe;
  /** Reports named devices, possibly more than once, until the returned function is called. */
  startScan(onDiscover: (device: NearbyDevice) => void, onError: () => void): Unsubscribe;
  /** Rejects with `UnsupportedReaderError` when the device has no supported serial service. */
  connect(bleId: string, listeners: BluetoothLinkListeners): Promise<BluetoothLink>;
};

export type SecureStorageAdapter = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
};

export type ConnectivityAdapter = {
  /** Reports the current state, then every change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
};

export type FeedbackKind = 'success' | 'warning' | 'error';

export type FeedbackAdapter = {
  vibrate(kind: FeedbackKind): void;
  playSound(kind: FeedbackKind): void;
};

export type SystemAdapter = {
  openSettings(): void;
  openBluetoothSettings(): void;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake(): Unsubscribe;
  hasFocusedTextInput(): boolean;
};

/** `size` is in bytes, so that an oversized file can be refused before it is read. */
export type PickedFile = { name: string; size: number; readText(): Promise<string> };

export type FilesAdapter = {
  /** Resolves to null when the user cancels. */
  pickCsvFile(): Promise<PickedFile | null>;
};

export type NamedFile = { name: string; bytes: Uint8Array };
export type SharedFile = NamedFile & { mimeType: string };

/** Each call also resolves when the user cancels the system dialog. */
export type DocumentsAdapter = {
  printHtml(html: string): Promise<void>;
  printPdf(file: NamedFile): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
};

/** Everything that needs device hardware or a native module. The entry point supplies it. */
export type PlatformAdapters = {
  camera: CameraAdapter;
  bluetooth: BluetoothAdapter;
  location: LocationAdapter;
  secureStorage: SecureStorageAdapter;
  connectivity: ConnectivityAdapter;
  feedback: FeedbackAdapter;
  system: SystemAdapter;
  files: FilesAdapter;
  documents: DocumentsAdapter;
};
