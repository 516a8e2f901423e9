import { isRunningInExpoGo } from 'expo';
import { Platform } from 'react-native';

/** In Expo Go on Android the library throws as it loads, and Metro makes that a crash that no `catch` can stop. */
export async function loadLibrary(): Promise<typeof import('expo-notifications')> {
  if (Platform.OS === 'android' && isRunningInExpoGo()) throw new Error('Expo Go has no notifications on Android.');
  return import('expo-notifications');
}
