import { type RefObject, use, useEffect, useRef } from 'react';
import { AppState, type View } from 'react-native';
import { PageViewport } from '@/components/ui/page-frame';
import { useIsFocused } from '@/services/navigation';
import { countTouch } from '@/stores/sponsor-touches';

const LOOK_EVERY_MS = 250;
/** Five looks in a row span a second. */
const LOOKS_NEEDED = 5;

function edgesOf(view: View | null): Promise<{ top: number; bottom: number }> {
  return new Promise((resolve) =>
    view?.measureInWindow((_x, y, _width, height) => resolve({ top: y, bottom: y + height })),
  );
}

/**
 * Counts the sponsor as seen once the view that takes the returned ref has been half visible for a second. Phones have
 * no intersection observer, so every platform looks four times a second, and stops when it has counted.
 */
export function useSighting(sponsorId: string): RefObject<View | null> {
  const target = useRef<View>(null);
  const viewport = use(PageViewport);
  const focused = useIsFocused();
  const [page, hiddenBelow] = [viewport?.view, viewport?.hiddenBelow ?? 0];

  useEffect(() => {
    if (!focused || !page) return;
    let looks = 0;
    const timer = setInterval(async () => {
      const [slot, frame] = await Promise.all([edgesOf(target.current), edgesOf(page.current)]);
      const shown = Math.min(slot.bottom, frame.bottom - hiddenBelow) - Math.max(slot.top, frame.top);
      const inView = AppState.currentState === 'active' && shown > 0 && shown >= (slot.bottom - slot.top) / 2;
      looks = inView ? looks + 1 : 0;
      if (looks < LOOKS_NEEDED) return;
      clearInterval(timer);
      countTouch(sponsorId, 'seen');
    }, LOOK_EVERY_MS);
    return () => clearInterval(timer);
  }, [focused, hiddenBelow, page, sponsorId]);

  return target;
}
