import { useEffect, useEffectEvent } from 'react';

const STEPS: Partial<Record<string, number>> = { ArrowLeft: -1, ArrowRight: 1 };

export function useArrowKeys(onStep: (step: number) => void): void {
  const hear = useEffectEvent((event: KeyboardEvent) => {
    const step = STEPS[event.key];
    // With a modifier, the arrows are the browser's own Back and Forward.
    if (!step || event.altKey || event.metaKey) return;
    event.preventDefault();
    onStep(step);
  });
  useEffect(() => {
    const listener = (event: KeyboardEvent): void => hear(event);
    document.addEventListener('keydown', listener);
    return () => document.removeEventListener('keydown', listener);
  }, []);
}
