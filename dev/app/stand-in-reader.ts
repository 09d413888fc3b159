import type { NearbyDevice } from '@/shared/platform';
import type { FakeBluetooth } from '@/testing/fake-bluetooth';

const CHUNK_BYTES = 20;
const CHUNK_INTERVAL_MS = 15;

const READER: NearbyDevice = {
  bleId: 'C4:7F:0E:21:9A:01',
  name: 'GateScan 2D',
  rssi: -52,
  isLikelyReader: true,
};
const OTHER_DEVICE: NearbyDevice = {
  bleId: 'C4:7F:0E:21:9A:02',
  name: 'Bar speaker',
  rssi: -81,
  isLikelyReader: false,
};

/** Puts a Bluetooth reader, and one device that is not a reader, in range of `bluetooth`. */
export function createStandInReader(bluetooth: FakeBluetooth) {
  const pendingChunks: Uint8Array[] = [];
  let isPowered = true;
  bluetooth.addDevice(READER);
  bluetooth.addDevice(OTHER_DEVICE);

  function sendNextChunk() {
    const chunk = pendingChunks.shift();
    if (chunk) bluetooth.sendNotification(READER.bleId, chunk);
    if (pendingChunks.length > 0) setTimeout(sendNextChunk, CHUNK_INTERVAL_MS);
  }

  return {
    isPowered: () => isPowered,
    /** Turning the reader off drops its connection. */
    setPower(isOn: boolean) {
      if (isOn === isPowered) return;
      isPowered = isOn;
      if (isOn) bluetooth.addDevice(READER);
      else bluetooth.removeDevice(READER.bleId);
    },
    /** Sends `text` and a CR in 20-byte notifications. Returns false when not connected. */
    sendRead(text: string): boolean {
      if (!bluetooth.isConnected(READER.bleId)) return false;
      const wasIdle = pendingChunks.length === 0;
      const bytes = new TextEncoder().encode(`${text}\r`);
      for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
        pendingChunks.push(bytes.slice(offset, offset + CHUNK_BYTES));
      }
      if (wasIdle) sendNextChunk();
      return true;
    },
  };
}

export type StandInReader = ReturnType<typeof createStandInReader>;
