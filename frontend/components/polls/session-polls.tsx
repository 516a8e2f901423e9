import type { ReactNode } from 'react';
import { Column } from '@/components/ui/layout';
import { Heading } from '@/components/ui/text';
import { usePollClock, usePolls } from '@/hooks/use-polls';
import { phaseOf } from '@/utils/polls';
import { PollCard } from './poll-card';

/** A session's polls, each for as long as it is open. */
export function SessionPolls({ eventId, sessionId }: { eventId: string; sessionId: string }): ReactNode {
  const now = usePollClock();
  const open = usePolls(eventId).data?.filter((poll) => poll.sessionId === sessionId && phaseOf(poll, now) === 'open');
  if (!open?.length) return null;
  return (
    <Column gap="sm">
      <Heading variant="label">Open polls</Heading>
      {open.map((poll) => (
        <PollCard key={poll.id} poll={{ ...poll, sessionTitle: null }} phase="open" />
      ))}
    </Column>
  );
}
