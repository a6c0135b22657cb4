import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';
import type { FeedbackService } from './FeedbackService';

type Players = Record<'alert' | 'success' | 'tick', AudioPlayer>;

async function createPlayers(): Promise<Players> {
  await setAudioModeAsync({
    playsInSilentMode: true,
    allowsRecording: false,
    interruptionMode: 'mixWithOthers',
  });
  return {
    alert: createAudioPlayer(require('../../../assets/sounds/alert.wav')),
    success: createAudioPlayer(require('../../../assets/sounds/success.wav')),
    tick: createAudioPlayer(require('../../../assets/sounds/tick.wav')),
  };
}

export function createFeedbackService(): FeedbackService {
  let isSoundEnabled = false;
  let players: Promise<Players | undefined> | undefined;

  async function playSound(name: keyof Players): Promise<void> {
    const player = isSoundEnabled ? (await players)?.[name] : undefined;
    await player?.seekTo(0);
    player?.play();
  }

  // The screen shows every event too, so a missing speaker or vibrator must not interrupt a measurement.
  return {
    setSoundEnabled(isEnabled) {
      isSoundEnabled = isEnabled;
      if (isEnabled) players ??= createPlayers().catch(() => undefined);
    },
    playAlert: () =>
      void Promise.allSettled([playSound('alert'), notificationAsync(NotificationFeedbackType.Error)]),
    playSuccess: () =>
      void Promise.allSettled([playSound('success'), notificationAsync(NotificationFeedbackType.Success)]),
    playTick: () => void Promise.allSettled([playSound('tick'), selectionAsync()]),
  };
}
