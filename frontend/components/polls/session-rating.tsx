import { type ReactNode, useState } from 'react';
import { ErrorBanner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { Heading, Text } from '@/components/ui/text';
import { useIsOrganizer } from '@/hooks/use-account';
import { useQueuedResponse, useSubmitResponse } from '@/hooks/use-poll-queue';
import { useOwnRating, usePollClock, useRatedSessions } from '@/hooks/use-polls';
import { useMyRegistration } from '@/hooks/use-registrations';
import { toast } from '@/stores/toast';
import { QueueNotice } from './queue-notice';
import { Stars } from './stars';
import { TallyCard } from './tally-card';

interface Props {
  eventId: string;
  sessionId: string;
}

function RatingControl({ eventId, sessionId, now }: Props & { now: number }): ReactNode {
  const { data: rating, error } = useOwnRating(sessionId);
  const queued = useQueuedResponse(sessionId);
  const submit = useSubmitResponse();
  const [tapped, setTapped] = useState(0);
  // Offline with nothing saved, the control is offered all the same: the server has the last word on reconnect.
  if (rating ? !rating.ratable : !error?.isOffline) return null;

  const closed = rating !== undefined && now >= Date.parse(rating.closesAt);
  const waiting = queued?.kind === 'rating' && !queued.refusal ? queued.value : undefined;
  const given = waiting ?? rating?.value ?? 0;
  if (closed && !given) return <QueueNotice queued={queued} />;

  async function rate(value: number): Promise<void> {
    setTapped(value);
    if ((await submit.run({ kind: 'rating', id: sessionId, eventId, value })) === 'sent') toast('Rating saved');
  }

  return (
    <Card outlined>
      <Heading>{closed ? 'Your rating' : 'Rate this session'}</Heading>
      <Stars label="Your rating" value={submit.busy ? tapped : given} onChange={rate} disabled={closed} />
      <Text variant="secondary">
        {given
          ? `You gave it ${given} of 5. ${closed ? 'Rating has closed.' : 'Tap a star to change that.'}`
          : 'Organizers see the totals, never who gave what.'}
      </Text>
      <ErrorBanner error={submit.error} />
      <QueueNotice queued={queued} />
    </Card>
  );
}

function RatingTotals({ eventId, sessionId }: Props): ReactNode {
  const rated = useRatedSessions(eventId).data?.find((session) => session.sessionId === sessionId);
  return rated && <TallyCard title="Ratings, seen by organizers only" tally={rated} />;
}

/** Appears as the session ends: the stars for those who are registered, and the totals for organizers. */
export function SessionRating({ endsAt, ...session }: Props & { endsAt: string }): ReactNode {
  const now = usePollClock();
  const isRegistered = useMyRegistration(session.eventId) !== undefined;
  const isOrganizer = useIsOrganizer();
  if (now < Date.parse(endsAt)) return null;
  return (
    <>
      {isRegistered && <RatingControl {...session} now={now} />}
      {isOrganizer && <RatingTotals {...session} />}
    </>
  );
}
