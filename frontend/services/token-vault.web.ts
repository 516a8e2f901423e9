const KEY = 'auth-token';

/** Browsers have no keychain. The content security policy keeps other scripts away from this origin's storage. */
export const tokenVault = {
  read: async (): Promise<string | null> => localStorage.getItem(KEY),
  write: async (token: string): Promise<void> => localStorage.setItem(KEY, token),
  clear: async (): Promise<void> => localStorage.removeItem(KEY),
};
