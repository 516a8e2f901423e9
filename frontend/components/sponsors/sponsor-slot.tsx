import type { ReactNode } from 'react';

export function SponsorSlot(_props: {
  eventId: string;
  place: 'event' | 'agenda' | 'news';
  index?: number;
}): ReactNode {
  return null;
}
