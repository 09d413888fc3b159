import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import type { FeedbackAdapter, FeedbackKind } from '../types';

const HAPTIC_TYPES: Record<FeedbackKind, NotificationFeedbackType> = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

const SOUND_ASSETS: Record<FeedbackKind, number> = {
  success: require('../../../../assets/sounds/success.wav'),
  warning: require('../../../../assets/sounds/warning.wav'),
  error: require('../../../../assets/sounds/error.wav'),
};

/** Otherwise iOS deactivates the audio session after each sound, and may cut off the next. */
const PLAYER_OPTIONS = { keepAudioSessionActive: true };

const players: Partial<Record<FeedbackKind, AudioPlayer>> = {};

async function playSound(kind: FeedbackKind): Promise<void> {
  const existingPlayer = players[kind];
  if (existingPlayer) {
    // A player stays at the end of its sound after playing it.
    await existingPlayer.seekTo(0);
  } else {
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
  }
  (players[kind] ??= createAudioPlayer(SOUND_ASSETS[kind], PLAYER_OPTIONS)).play();
}

/** The verdict is also on screen, so a missing speaker or vibration motor is not an error. */
function ignoreFailure(): void {}

export const feedback: FeedbackAdapter = {
  vibrate: (kind) => void notificationAsync(HAPTIC_TYPES[kind]).catch(ignoreFailure),
  playSound: (kind) => void playSound(kind).catch(ignoreFailure),
};
