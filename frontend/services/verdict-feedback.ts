import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import type { VerdictKind } from '@/utils/verdict';

const FEEDBACK: Record<VerdictKind, { sound: number; vibrate: () => Promise<void> }> = {
  accepted: {
    sound: require('../assets/sounds/accepted.wav'),
    vibrate: () => notificationAsync(NotificationFeedbackType.Success),
  },
  welcome: { sound: require('../assets/sounds/welcome.wav'), vibrate: () => impactAsync(ImpactFeedbackStyle.Light) },
  repeat: {
    sound: require('../assets/sounds/repeat.wav'),
    vibrate: () => notificationAsync(NotificationFeedbackType.Warning),
  },
  refused: {
    sound: require('../assets/sounds/refused.wav'),
    vibrate: () => notificationAsync(NotificationFeedbackType.Error),
  },
  noted: { sound: require('../assets/sounds/noted.wav'), vibrate: () => impactAsync(ImpactFeedbackStyle.Heavy) },
};

const players: Partial<Record<VerdictKind, AudioPlayer>> = {};

async function play(kind: VerdictKind): Promise<void> {
  // The silent switch is respected, since attendees scan in session rooms too.
  if (Object.keys(players).length === 0)
    await setAudioModeAsync({ playsInSilentMode: false, interruptionMode: 'mixWithOthers' });
  const player = (players[kind] ??= createAudioPlayer(FEEDBACK[kind].sound));
  if (player.currentTime > 0) await player.seekTo(0);
  player.play();
}

/** A verdict's own sound and vibration. A device that lacks either still shows the verdict. */
export async function giveFeedback(kind: VerdictKind): Promise<void> {
  await Promise.allSettled([play(kind), FEEDBACK[kind].vibrate()]);
}
