import { render, screen } from '@testing-library/react-native';
import { getAnimatedStyle, useReducedMotion } from 'react-native-reanimated';

import { FadeIn } from './fade-in';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

function renderFadeIn({ isMotionReduced }: { isMotionReduced: boolean }) {
  jest.useFakeTimers();
  jest.mocked(useReducedMotion).mockReturnValue(isMotionReduced);
  render(<FadeIn />);
  return () => getAnimatedStyle(screen.getByTestId('fade-in')).opacity;
}

test('goes from transparent to opaque within 200 ms', () => {
  const getOpacity = renderFadeIn({ isMotionReduced: false });
  expect(getOpacity()).toBe(0);

  jest.advanceTimersByTime(200);

  expect(getOpacity()).toBe(1);
});

test('is opaque from the start with reduced motion', () => {
  const getOpacity = renderFadeIn({ isMotionReduced: true });

  expect(getOpacity()).toBe(1);
});
