/** Going back to a screen puts the keyboard's focus where it was. Only the web loses it. */
export function useFocusReturn(): void {}
