import type { Event } from '@event-companion/contract';
import type { ReactNode } from 'react';
import { EventFacts } from '@/components/events/event-facts';
import { Card } from '@/components/ui/card';
import { Heading } from '@/components/ui/text';

/** What the person is registering for. */
export function EventBrief({ event }: { event: Event }): ReactNode {
  return (
    <Card outlined>
      <Heading>{event.title}</Heading>
      <EventFacts event={event} />
    </Card>
  );
}
