export function usePollQueue(): void {}
