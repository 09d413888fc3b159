import { createFakeDevice } from '@/testing/fake-device';

import { READER, sendText } from '../testing/fake-reader';
import { openReaderConnection } from './reader-connection';

function openConnection() {
  const { bluetooth } = createFakeDevice();
  bluetooth.addDevice(READER);
  const connect = jest.spyOn(bluetooth.adapter, 'connect');
  const listeners = {
    onConnect: jest.fn(),
    onDisconnect: jest.fn(),
    onFailure: jest.fn(),
    onRead: jest.fn(),
  };
  const connection = openReaderConnection(bluetooth.adapter, READER.bleId, listeners);
  return { bluetooth, connect, connection, listeners };
}

async function openAndLoseConnection() {
  const context = openConnection();
  await jest.advanceTimersByTimeAsync(0);
  sendText(context.bluetooth, 'M1FERREIRA/ISA');
  context.bluetooth.removeDevice(READER.bleId);
  context.connect.mockClear();
  return context;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('tries to reconnect every 10 s', async () => {
  const { connect } = await openAndLoseConnection();

  await jest.advanceTimersByTimeAsync(9999);
  expect(connect).toHaveBeenCalledTimes(0);
  await jest.advanceTimersByTimeAsync(20_001);
  expect(connect).toHaveBeenCalledTimes(3);
});

test('stops trying once reconnected', async () => {
  const { bluetooth, connect } = await openAndLoseConnection();

  bluetooth.addDevice(READER);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(connect).toHaveBeenCalledTimes(1);
  expect(bluetooth.isConnected(READER.bleId)).toBe(true);
});

test('starts no attempt while one is in progress', async () => {
  const { connect } = await openAndLoseConnection();
  connect.mockReturnValue(new Promise(() => undefined));

  await jest.advanceTimersByTimeAsync(60_000);

  expect(connect).toHaveBeenCalledTimes(1);
});

test('discards the read that a disconnect interrupted', async () => {
  const { bluetooth, connection, listeners } = await openAndLoseConnection();
  bluetooth.addDevice(READER);
  await connection.connect();

  sendText(bluetooth, 'HALOSINGLE\r');

  expect(listeners.onRead.mock.calls).toEqual([['HALOSINGLE']]);
});

test('stops trying once closed', async () => {
  const { connect, connection } = await openAndLoseConnection();

  connection.close();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(connect).not.toHaveBeenCalled();
});

test('releases a link that opens after it was closed', async () => {
  const { bluetooth, connection, listeners } = openConnection();

  connection.close();
  await jest.advanceTimersByTimeAsync(0);

  expect(bluetooth.isConnected(READER.bleId)).toBe(false);
  expect(listeners.onConnect).not.toHaveBeenCalled();
});
