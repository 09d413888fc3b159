import { act, renderHook } from '@testing-library/react-native';

import { PlatformContext } from '@/shared/platform';
import { createFakeDevice } from '@/testing/fake-device';

import { useLocationFix } from './use-location-fix';

jest.useFakeTimers();

test.each([
  [900, 9_999, false],
  [900, 10_000, true],
  [20, 10_000, false],
])('accuracy %i m after %i ms needs advice: %p', (accuracy, elapsedMs, expected) => {
  const device = createFakeDevice();
  device.setLocationFix({ latitude: 39.8561, longitude: -104.6737, accuracy });
  const { result } = renderHook(useLocationFix, {
    wrapper: ({ children }) => (
      <PlatformContext value={device.adapters}>{children}</PlatformContext>
    ),
  });

  act(() => jest.advanceTimersByTime(elapsedMs));

  expect(result.current.needsAdvice).toBe(expected);
});
