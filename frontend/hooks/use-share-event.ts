import type { EventSummary } from '@event-companion/contract';
import { links } from '@event-companion/contract/shared/links';
import { shareLink } from '@/services/share-link';
import { toast, toastProblem } from '@/stores/toast';
import { useMe } from './use-account';

/** Shares the event's address on the chapter's site, which opens in any browser. */
export function useShareEvent({ id, title }: EventSummary): () => Promise<unknown> {
  const url = useMe().chapter.publicUrl + links.event(id);
  return () => shareLink({ title, url }).then((how) => how === 'copied' && toast('Link copied'), toastProblem);
}
