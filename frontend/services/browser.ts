/** The path in the address bar, which a phone does not have. */
export const addressPath = (): string | undefined => undefined;

/** Whether a field can take the cursor without a keyboard covering the screen. */
export const hasRealKeyboard = (): boolean => false;
