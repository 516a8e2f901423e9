import { usePathname } from 'expo-router';
import { useEffect } from 'react';

const SCREEN = '[role=main]';
const lastFocused = new WeakMap<Element, HTMLElement>();

function remember({ target }: FocusEvent): void {
  const screen = target instanceof HTMLElement && target.closest(SCREEN);
  if (screen) lastFocused.set(screen, target);
}

const isShown = (element: Element): boolean => element.getClientRects().length > 0;

function restore(): void {
  const { activeElement, body } = document;
  if (activeElement && activeElement !== body && isShown(activeElement)) return;
  const screen = [...document.querySelectorAll(SCREEN)].findLast(isShown);
  const last = screen && lastFocused.get(screen);
  // A field would bring up a touch screen's keyboard.
  if (!last?.matches('input, textarea')) last?.focus({ preventScroll: true });
}

export function useFocusReturn(): void {
  const pathname = usePathname();
  useEffect(() => {
    document.addEventListener('focusin', remember);
    return () => document.removeEventListener('focusin', remember);
  }, []);
  useEffect(restore, [pathname]);
}
