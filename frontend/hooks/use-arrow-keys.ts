/** Calls back with -1 for the left arrow key and 1 for the right. Only the web has keys to listen to. */
export function useArrowKeys(_onStep: (step: number) => void): void {}
