import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { screen as routerScreen } from 'expo-router/testing-library';

import type { Role } from '@/shared/api';
import { Button } from '@/shared/components/ui';
import { recordVisit, useAppDispatch } from '@/store';
import { QUEUE_KEY_PREFIX } from '@/store/queue/queue-storage';
import { createFakeServer, errorResponse } from '@/store/testing';
import { buildDraft } from '@/store/testing/visit-draft';
import { pressControl } from '@/testing/press-control';
import { renderScreen } from '@/testing/render-screen';

import { SyncIndicator } from '../components/sync-indicator';
import { SyncScreen } from './sync-screen';

function SyncScreenWithDesk() {
  const dispatch = useAppDispatch();
  return (
    <>
      <SyncIndicator />
      <Button label="Admit" onPress={() => void dispatch(recordVisit(buildDraft()))} />
      <SyncScreen />
    </>
  );
}

async function admitOffline(role: Role = 'agent') {
  const setup = await renderScreen(<SyncScreenWithDesk />, { server: createFakeServer({ role }) });
  act(() => setup.device.setOnline(false));
  fireEvent.press(await screen.findByRole('button', { name: 'Admit' }));
  await screen.findByText('Isabel Ferreira');
  return setup;
}

async function rejectAdmission(role?: Role) {
  const { device, server } = await admitOffline(role);
  const stopRejecting = server.on('POST /visits', errorResponse(423, 'periodClosed'));
  act(() => device.setOnline(true));
  await screen.findByText('Needs attention');
  return { server, stopRejecting };
}

test('lists a write made offline, and counts it in the indicator', async () => {
  await admitOffline();

  expect(screen.getByText(/^Admission · A7 412/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sync: Offline · 1 pending' })).toBeOnTheScreen();
});

test('withholds the customer of a write for a lounge that the user is not assigned to', async () => {
  const { device, server } = await admitOffline();
  server.on('POST /visits', errorResponse(403, 'loungeNotAssigned'));
  server.data.user = { ...server.data.user, loungeIds: [] };

  act(() => device.setOnline(true));

  await screen.findByText(/Other lounge/);
  expect(screen.queryByText('Isabel Ferreira')).toBeNull();
});

test('is up to date once the connection is back', async () => {
  const { device } = await admitOffline();

  act(() => device.setOnline(true));

  expect(await screen.findByText('Up to date')).toBeOnTheScreen();
  expect(screen.getByText('Nothing waiting')).toBeOnTheScreen();
});

test('opens from the indicator', async () => {
  await renderScreen(<SyncIndicator />);

  fireEvent.press(await screen.findByRole('button', { name: 'Sync: Synced' }));

  await waitFor(() => expect(routerScreen).toHavePathname('/sync'));
});

test('says that it cannot sync when the first download fails', async () => {
  const server = createFakeServer();
  server.on('GET /sync', errorResponse(500, 'internalError'));

  await renderScreen(<SyncIndicator />, { server, hasSynced: false });

  expect(await screen.findByRole('button', { name: 'Sync: Can’t sync' })).toBeOnTheScreen();
});

test('says that it cannot sync when a later download fails', async () => {
  const { server } = await renderScreen(<SyncIndicator />);
  server.on('GET /sync', errorResponse(500, 'internalError'));

  await act(async () => server.pushLiveMessage({ type: 'policyChanged' }));

  expect(await screen.findByRole('button', { name: 'Sync: Can’t sync' })).toBeOnTheScreen();
});

test('reports a write that the device could not save', async () => {
  const { dependencies } = await renderScreen(<SyncScreenWithDesk />);
  jest.spyOn(dependencies.storage, 'multiSet').mockRejectedValue(new Error('Disk full'));

  fireEvent.press(await screen.findByRole('button', { name: 'Admit' }));

  expect(await screen.findByText('This device can’t save')).toBeOnTheScreen();
});

test('lets a supervisor discard an unreadable write', async () => {
  const server = createFakeServer({ role: 'supervisor' });
  const storedValues = { [`${QUEUE_KEY_PREFIX}damaged`]: '{"version":1,"da' };
  await renderScreen(<SyncScreen />, { server, storedValues });
  await pressControl('Discard');
  await screen.findByText('Discard the unreadable change?');

  await pressControl('Discard');

  expect(await screen.findByText('Nothing waiting')).toBeOnTheScreen();
});

describe('a rejected write', () => {
  test('is explained in plain words', async () => {
    await rejectAdmission();

    expect(screen.getByText(/^The billing month of this visit is closed/)).toBeOnTheScreen();
  });

  test('is sent again by Retry', async () => {
    const { server, stopRejecting } = await rejectAdmission();
    stopRejecting();

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    await screen.findByText('Up to date');
    expect(server.data.visits).toHaveLength(1);
  });

  test('cannot be discarded by an agent', async () => {
    await rejectAdmission('agent');

    expect(screen.queryByRole('button', { name: 'Discard' })).toBeNull();
  });

  test('is discarded by a supervisor after a confirmation', async () => {
    await rejectAdmission('supervisor');
    fireEvent.press(screen.getByRole('button', { name: 'Discard' }));
    await screen.findByText(/will never be recorded or billed/);

    fireEvent.press(screen.getAllByRole('button', { name: 'Discard' }).at(-1)!);

    expect(await screen.findByText('Nothing waiting')).toBeOnTheScreen();
  });
});
