import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';

import { connectivity } from './connectivity';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
  getNetworkStateAsync: jest.fn(),
}));

function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

function subscribeWithState(initialState: object) {
  const listener = jest.fn();
  jest.mocked(getNetworkStateAsync).mockResolvedValue(initialState);
  return { listener, unsubscribe: connectivity.subscribe(listener) };
}

test.each([
  [{ isConnected: false }, false],
  [{ isConnected: true, isInternetReachable: false }, true],
  [{}, true],
])('the initial state %j is reported as %p', async (state, expected) => {
  const { listener } = subscribeWithState(state);

  await flushPromises();

  expect(listener.mock.calls).toEqual([[expected]]);
});

test('a late initial state does not overwrite a change', async () => {
  const { listener } = subscribeWithState({ isConnected: false });

  jest.mocked(addNetworkStateListener).mock.lastCall[0]({ isConnected: true });
  await flushPromises();

  expect(listener.mock.calls).toEqual([[true]]);
});

test('reads the state again when the app returns to the foreground', async () => {
  const { listener } = subscribeWithState({ isConnected: false });
  await flushPromises();
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: true });

  jest.mocked(AppState.addEventListener).mock.lastCall[1]('active');
  await flushPromises();

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('reports nothing after unsubscribing', async () => {
  const { listener, unsubscribe } = subscribeWithState({ isConnected: true });

  unsubscribe();
  await flushPromises();

  expect(listener).not.toHaveBeenCalled();
});
