import { getBrightnessAsync, restoreSystemBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';
import { takeTurns } from '@/utils/take-turns';

const TAG = 'bright-screen';

const turns = takeTurns();

/** Steps take turns, or a quick return to the screen would note full brightness as the level to go back to. */
function inTurn(step: () => Promise<unknown>): void {
  turns(step).catch(() => undefined);
}

/** Keeps the screen on and at full brightness, until the returned function is called. */
export function holdScreenBright(): () => void {
  let before: number | undefined;
  inTurn(() => activateKeepAwakeAsync(TAG));
  inTurn(async () => {
    before = await getBrightnessAsync();
    await setBrightnessAsync(1);
  });
  return () => {
    inTurn(async () => {
      // On Android, setting the old level would leave this app deaf to the system's automatic brightness.
      if (Platform.OS === 'android') await restoreSystemBrightnessAsync();
      else if (before !== undefined) await setBrightnessAsync(before);
    });
    inTurn(() => deactivateKeepAwake(TAG));
  };
}
