import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { holdScreenBright } from '@/services/bright-screen';
import { useIsFocused } from '@/services/navigation';

function onAppStateChange(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** iOS takes a change of brightness while the app is inactive, but no longer once it is in the background. */
const isInFront = (): boolean => AppState.currentState !== 'background' && AppState.currentState !== 'inactive';

/** Full brightness and no sleep while this screen is the one in view. Tabs stay mounted, so mounting is not enough. */
export function useBrightScreen(): void {
  const focused = useIsFocused();
  const inFront = useSyncExternalStore(onAppStateChange, isInFront);
  useEffect(() => (focused && inFront ? holdScreenBright() : undefined), [focused, inFront]);
}
