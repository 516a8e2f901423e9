export function useSessionReminders(): void {}
