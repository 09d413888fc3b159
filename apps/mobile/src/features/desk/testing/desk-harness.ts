import { act, fireEvent, screen } from 'expo-router/testing-library';

import { buildSyncPage, createFakeServer, errorResponse, type FakeServer } from '@/store/testing';
import type { FakeDevice } from '@/testing/fake-device';

/** The passes below are for this day, day 132 of the year. */
export const TODAY = '2027-05-12';
export const BUSINESS_PASS = 'M1FERREIRA/ISABEL MRS EK7Q2ZP LHRJFKA7 0412 132J004A0025 100';
export const ECONOMY_PASS = 'M1WEBER/JONAS MR      EP4X8LD LHRJFKA7 0412 132Y023C0071 100';

/** Returns a server whose clock, which the tablet follows, starts at 14:33 in London on `TODAY`. */
export function createDeskServer(options: Parameters<typeof createFakeServer>[0] = {}) {
  const clockOffsetMs = Date.parse(`${TODAY}T13:33:00Z`) - Date.now();
  return createFakeServer({ clockOffsetMs, ...options });
}

export async function scanWithCamera(device: FakeDevice, text: string): Promise<void> {
  await screen.findByRole('button', { name: 'Switch camera' });
  await act(async () => void device.presentScan(text));
}

export async function scanWithWedge(text: string): Promise<void> {
  const input = screen.getByTestId('wedge-input', { includeHiddenElements: true });
  await act(async () => {
    input.props.onChangeText(text);
    input.props.onSubmitEditing();
  });
}

export function typeText(label: string, text: string): void {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export function findVerdict(name: string) {
  return screen.findByRole('heading', { name });
}

/** Makes the tablet discard its policy, as after a database restore, and get only its first page. */
export async function interruptPolicyReset(server: FakeServer): Promise<void> {
  server.on('GET /sync', ({ query }) =>
    query.since === 'page-1'
      ? errorResponse(503, 'databaseUnavailable')
      : buildSyncPage({ isReset: true, cursor: 'page-1', hasMore: true }),
  );
  await act(async () => server.pushLiveMessage({ type: 'policyChanged' }));
  await screen.findByText(/has not synced yet|^Downloading/, { includeHiddenElements: true });
}
