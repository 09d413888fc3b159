import { render, screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { FadeIn } from './fade-in';

const getOpacity = () => getAnimatedStyle(screen.getByTestId('fade-in')).opacity;

test('goes from transparent to opaque within 200 ms', () => {
  jest.useFakeTimers();
  render(<FadeIn />);
  expect(getOpacity()).toBe(0);

  jest.advanceTimersByTime(200);

  expect(getOpacity()).toBe(1);
});
