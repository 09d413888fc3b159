import { waitFor } from '@testing-library/react-native';
import { watchPositionAsync } from 'expo-location';

import { location } from './location';

jest.mock('expo-location', () => ({ Accuracy: { Highest: 5 }, watchPositionAsync: jest.fn() }));

const watchPositionMock = jest.mocked(watchPositionAsync);

test('reports the coordinates and accuracy of each position', () => {
  const onFix = jest.fn();
  watchPositionMock.mockResolvedValue({ remove: jest.fn() });
  location.watchPosition(onFix, jest.fn());

  watchPositionMock.mock.lastCall[1]({
    coords: { latitude: 51.47, longitude: -0.45, accuracy: 20, altitude: 25 },
  });

  expect(onFix).toHaveBeenCalledWith({ latitude: 51.47, longitude: -0.45, accuracy: 20 });
});

test('stops a watch that is cancelled before it has started', async () => {
  const remove = jest.fn();
  watchPositionMock.mockResolvedValue({ remove });

  location.watchPosition(jest.fn(), jest.fn())();

  await waitFor(() => expect(remove).toHaveBeenCalledTimes(1));
});

test('reports a watch that cannot start', async () => {
  const onError = jest.fn();
  watchPositionMock.mockRejectedValue(new Error('Location services are disabled.'));

  location.watchPosition(jest.fn(), onError);

  await waitFor(() => expect(onError).toHaveBeenCalledTimes(1));
});
