import { useEffect, useEffectEvent } from 'react';
import { useIsFocused } from '@/services/navigation';

export function useStrayTyping(onStray: () => void): void {
  const focused = useIsFocused();
  const hear = useEffectEvent(({ key, target, ctrlKey, metaKey, altKey }: KeyboardEvent) => {
    // A space presses the button in focus, and the other modifiers make shortcuts.
    if (!focused || !/^\S$/u.test(key) || ctrlKey || metaKey || altKey) return;
    if (!(target instanceof Element && target.closest('input, textarea, select, [aria-modal]'))) onStray();
  });
  useEffect(() => {
    const listener = (event: KeyboardEvent): void => hear(event);
    document.addEventListener('keydown', listener, true);
    return () => document.removeEventListener('keydown', listener, true);
  }, []);
}
