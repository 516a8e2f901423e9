import * as SecureStore from 'expo-secure-store';

const KEY = 'auth-token';
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export const tokenVault = {
  read: (): Promise<string | null> => SecureStore.getItemAsync(KEY, options),
  write: (token: string): Promise<void> => SecureStore.setItemAsync(KEY, token, options),
  clear: (): Promise<void> => SecureStore.deleteItemAsync(KEY, options),
};
