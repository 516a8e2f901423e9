import type { VerdictKind } from '@/utils/verdict';

const FEEDBACK: Record<VerdictKind, { sound: string; pulses: number[] }> = {
  accepted: { sound: require('../assets/sounds/accepted.wav'), pulses: [60] },
  welcome: { sound: require('../assets/sounds/welcome.wav'), pulses: [30, 40, 30] },
  repeat: { sound: require('../assets/sounds/repeat.wav'), pulses: [100, 80, 100] },
  refused: { sound: require('../assets/sounds/refused.wav'), pulses: [400] },
  noted: { sound: require('../assets/sounds/noted.wav'), pulses: [150] },
};

/** Browsers refuse sound until the page has been touched, and expo-audio leaves that refusal uncaught. */
export async function giveFeedback(kind: VerdictKind): Promise<void> {
  const { sound, pulses } = FEEDBACK[kind];
  if ('vibrate' in navigator) navigator.vibrate(pulses);
  await new Audio(sound).play().catch(() => undefined);
}
