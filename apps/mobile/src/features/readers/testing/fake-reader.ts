import type { FakeBluetooth } from '@/testing/fake-bluetooth';

export const READER = { bleId: 'reader-1', name: 'GateScan 2D', rssi: -50, isLikelyReader: true };

export function sendText(bluetooth: FakeBluetooth, text: string): void {
  bluetooth.sendNotification(READER.bleId, new TextEncoder().encode(text));
}
