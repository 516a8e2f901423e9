import type { EventSummary } from '@event-companion/contract';
import { routeUrl } from './api';
import { openFile } from './files';

/** A browser hands the downloaded file to the person's calendar. */
export function addToCalendar({ id, title }: EventSummary): Promise<void> {
  return openFile({ url: routeUrl('GET /events/:id/event.ics', { params: { id } }), name: `${title}.ics` });
}
