import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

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

test('reports nothing after unsubscribing', async () => {
  const { listener, unsubscribe } = subscribeWithState({ isConnected: true });

  unsubscribe();
  await flushPromises();

  expect(listener).not.toHaveBeenCalled();
});
