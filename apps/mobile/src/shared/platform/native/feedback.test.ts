import { waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';

import { feedback } from './feedback';

const mockPlayerCalls: string[] = [];

jest.mock('expo-audio', () => ({
  setAudioModeAsync: async () => undefined,
  createAudioPlayer: () => {
    mockPlayerCalls.push('create');
    return {
      play: () => mockPlayerCalls.push('play'),
      seekTo: async (seconds: number) => mockPlayerCalls.push(`seekTo ${seconds}`),
    };
  },
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => undefined),
}));

test('a repeated sound rewinds its player instead of creating another', async () => {
  feedback.playSound('success');
  await waitFor(() => expect(mockPlayerCalls).toContain('play'));

  feedback.playSound('success');

  await waitFor(() => expect(mockPlayerCalls).toEqual(['create', 'play', 'seekTo 0', 'play']));
});

test.each(['success', 'warning', 'error'] as const)('%s uses the matching haptic', (kind) => {
  feedback.vibrate(kind);

  expect(notificationAsync).toHaveBeenLastCalledWith(kind);
});
