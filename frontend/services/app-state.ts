import { AppState } from 'react-native';

/** Reports each time the app comes to the front or leaves it, until the returned function is called. */
export function onFrontChange(listener: (inFront: boolean) => unknown): () => void {
  const subscription = AppState.addEventListener('change', (state) => void listener(state === 'active'));
  return () => subscription.remove();
}
