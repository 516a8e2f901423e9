/** While there is unsaved work, a browser asks before it reloads or closes the page. A phone gives an app no say. */
export function useCloseGuard(_unsaved: boolean): void {}
