import type { BluetoothAdapter, BluetoothLink } from '@/shared/platform';

import { createFrameDecoder } from './frame-decoder';

const RECONNECT_INTERVAL_MS = 10_000;

export type ReaderListeners = {
  onConnect: () => void;
  /** An established connection was lost. */
  onDisconnect: () => void;
  /** An attempt to connect failed. */
  onFailure: (error: unknown) => void;
  onRead: (text: string) => void;
};

/** Keeps the reader `bleId` connected until `close` is called. */
export function openReaderConnection(
  bluetooth: BluetoothAdapter,
  bleId: string,
  listeners: ReaderListeners,
) {
  const decoder = createFrameDecoder(listeners.onRead);
  let link: BluetoothLink | null = null;
  let attempt: Promise<void> | null = null;
  let reconnectTimer: ReturnType<typeof setInterval> | undefined;
  let isClosed = false;

  function startReconnectTimer() {
    reconnectTimer = setInterval(connect, RECONNECT_INTERVAL_MS);
  }

  function handleDisconnect() {
    link = null;
    decoder.reset();
    startReconnectTimer();
    listeners.onDisconnect();
  }

  function handleLink(newLink: BluetoothLink) {
    if (isClosed) return newLink.disconnect();
    link = newLink;
    clearInterval(reconnectTimer);
    listeners.onConnect();
  }

  function handleFailure(error: unknown) {
    if (!isClosed) listeners.onFailure(error);
  }

  /** Resolves when the attempt has ended, whatever its outcome. */
  async function connect(): Promise<void> {
    if (link) return;
    attempt ??= bluetooth
      .connect(bleId, { onData: decoder.pushChunk, onDisconnect: handleDisconnect })
      .then(handleLink, handleFailure)
      .finally(() => (attempt = null));
    await attempt;
  }

  function close() {
    isClosed = true;
    clearInterval(reconnectTimer);
    decoder.reset();
    link?.disconnect();
  }

  startReconnectTimer();
  void connect();
  return { connect, close };
}

export type ReaderConnection = ReturnType<typeof openReaderConnection>;
