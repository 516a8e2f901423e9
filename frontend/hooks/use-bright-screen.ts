import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { onFrontChange } from '@/services/app-state';
import { holdScreenBright } from '@/services/bright-screen';
import { useIsFocused } from '@/services/navigation';

/** iOS takes a change of brightness while the app is inactive, but no longer once it is in the background. */
const isInFront = (): boolean => AppState.currentState !== 'background' && AppState.currentState !== 'inactive';

/** Full brightness and no sleep while this screen is the one in view. Tabs stay mounted, so mounting is not enough. */
export function useBrightScreen(): void {
  const focused = useIsFocused();
  const inFront = useSyncExternalStore(onFrontChange, isInFront);
  useEffect(() => (focused && inFront ? holdScreenBright() : undefined), [focused, inFront]);
}
