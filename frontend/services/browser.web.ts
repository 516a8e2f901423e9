export const addressPath = (): string | undefined => location.pathname;

export const hasRealKeyboard = (): boolean => !matchMedia('(pointer: coarse)').matches;

export function returnAddressTo(path: string): void {
  if (location.pathname !== path) history.forward();
}
