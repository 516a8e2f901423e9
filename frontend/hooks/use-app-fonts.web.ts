/** The page's own style sheet loads the fonts, and text never waits for them. */
export function useAppFonts(): boolean {
  return true;
}
