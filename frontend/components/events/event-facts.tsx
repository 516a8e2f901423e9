import type { Event } from '@event-companion/contract';
import { timeSpan } from '@event-companion/contract/shared/local-time';
import type { ReactNode } from 'react';
import { Fact } from '@/components/ui/fact';
import { ProgressBar } from '@/components/ui/stats';
import { useNow } from '@/hooks/use-now';
import { takesRegistrations } from '@/utils/event-status';
import { counted, formatCount, zoneNote } from '@/utils/format';

function Places({ event: { capacity, capacityLeft } }: { event: Event }): ReactNode {
  if (capacity === null || capacityLeft === null) return <Fact icon="people-outline">No limit on places</Fact>;
  return (
    <>
      <Fact icon="people-outline">{`${formatCount(capacityLeft)} of ${counted(capacity, 'place')} left`}</Fact>
      <ProgressBar label="Places taken" fraction={capacity ? 1 - capacityLeft / capacity : 1} />
    </>
  );
}

/** When and where, and how many places are left while that matters. */
export function EventFacts({ event }: { event: Event }): ReactNode {
  const now = useNow();
  const note = zoneNote(event);
  return (
    <>
      <Fact icon="calendar-outline">{timeSpan(event, event)}</Fact>
      {note ? <Fact icon="globe-outline">{note}</Fact> : null}
      <Fact icon="location-outline">{event.venue}</Fact>
      {(event.status === 'draft' || takesRegistrations(event, now)) && <Places event={event} />}
    </>
  );
}
