/** Calls back before a character is typed outside any field or dialog. Only the web has keys to listen to. */
export function useStrayTyping(_onStray: () => void): void {}
