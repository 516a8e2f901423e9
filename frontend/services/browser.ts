/** The path in the address bar, which a phone does not have. */
export const addressPath = (): string | undefined => undefined;

/** Whether a field can take the cursor without a keyboard covering the screen. */
export const hasRealKeyboard = (): boolean => false;

/** Undoes the browser's Back, which changes the address before the app can refuse to leave this path. */
export const returnAddressTo = (_path: string): void => undefined;
