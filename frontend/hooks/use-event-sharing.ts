import type { EventSummary } from '@event-companion/contract';
import { links } from '@event-companion/contract/shared/links';
import { addToCalendar } from '@/services/calendar';
import { shareLink } from '@/services/share-link';
import { toast, toastProblem } from '@/stores/toast';
import { useMe } from './use-account';
import { type Action, useAction } from './use-api';

/** The event's address on the chapter's site, which opens in any browser. */
function useEventUrl(id: string): string {
  return useMe().chapter.publicUrl + links.event(id);
}

export function useShareEvent({ id, title }: EventSummary): () => Promise<unknown> {
  const url = useEventUrl(id);
  return () => shareLink({ title, url }).then((how) => how === 'copied' && toast('Link copied'), toastProblem);
}

export function useAddToCalendar(event: EventSummary): Action<void, void> {
  const url = useEventUrl(event.id);
  return useAction(() => addToCalendar(event, url));
}
