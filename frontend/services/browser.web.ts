export const addressPath = (): string | undefined => location.pathname;

export const hasRealKeyboard = (): boolean => !matchMedia('(pointer: coarse)').matches;
