import type { Event } from '@event-companion/contract';
import { ROOM_CODE_MARGIN_MS } from '@event-companion/contract/shared/codes';
import { links } from '@event-companion/contract/shared/links';
import { clockRange, dayAndTime } from '@event-companion/contract/shared/local-time';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { useMyAgendas } from '@/hooks/use-bookings';
import { useMyRegistration } from '@/hooks/use-registrations';
import type { AgendaSession } from '@/hooks/use-sessions';
import { counted } from '@/utils/format';
import { goTo } from '@/utils/navigate';
import type { SeatStatus } from '@/utils/seat-status';

interface Props {
  session: AgendaSession;
  event: Event;
  status: SeatStatus;
  now: number;
}

/** What has happened to a session since the person planned for it, and what it clashes with. */
export function ChangeNotices({ session, event, status: { entry, clashes }, now }: Props): ReactNode {
  const registration = useMyRegistration(event.id);
  if (session.cancelled || event.status === 'cancelled')
    return (
      <Banner
        tone="alert"
        icon="close-circle-outline"
        title={`This ${session.cancelled ? 'session' : 'event'} is cancelled`}
        message={entry?.booking ? 'Your reservation no longer clashes with anything.' : undefined}
      />
    );
  const { movedAt } = session;
  const moved = entry?.booking ? entry.moved : movedAt && registration && movedAt >= registration.createdAt;
  return (
    <>
      {moved && movedAt && now < Date.parse(session.endsAt) && (
        <Banner
          icon="swap-vertical"
          title="This session has moved"
          message={`Its time or room changed on ${dayAndTime(movedAt, event)}.${entry?.booking ? ' You keep your seat.' : ''}`}
        />
      )}
      {clashes.length > 0 && (
        <Banner
          tone={entry && !entry.position ? 'alert' : 'warning'}
          title="At the same time you have"
          message={clashes.map(({ session: held }) => `${held.title}, ${clockRange(held, event)}`).join('\n')}
        />
      )}
    </>
  );
}

/** That the person attended, or the way to record it. */
export function AttendanceNotice({ session, event, status: { entry }, now }: Props): ReactNode {
  const registration = useMyRegistration(event.id);
  const entries = useMyAgendas().data?.find((own) => own.event.id === event.id)?.entries ?? [];

  if (entry?.booking?.status === 'attended') {
    const attended = entries.filter(({ booking }) => booking?.status === 'attended').length;
    const needed = event.certificateMinSessions;
    const progress =
      attended < needed
        ? `${attended} of ${counted(needed, 'session')} toward your certificate.`
        : 'You have attended enough sessions for a certificate.';
    return (
      <Banner
        tone="positive"
        icon="checkmark-done"
        title="You attended this session"
        message={needed > 0 ? progress : undefined}
      />
    );
  }

  if (!registration || entry?.speaking || now > Date.parse(session.endsAt) + ROOM_CODE_MARGIN_MS) return null;
  if (now < Date.parse(session.startsAt) - ROOM_CODE_MARGIN_MS)
    return entry?.booking ? (
      <Banner
        tone="tag"
        icon="qr-code-outline"
        title="Scan the room's code when you arrive"
        message={`It records your attendance, from ${ROOM_CODE_MARGIN_MS / 60_000} minutes before the start.`}
      />
    ) : null;
  const advice =
    registration.status === 'checked_in'
      ? "The room's code records your attendance."
      : "Check in at the entrance first. The room's code then records your attendance.";
  return (
    <Banner tone="tag" icon="qr-code-outline" title="In the room?" message={advice}>
      <Button
        look="secondary"
        icon="scan-outline"
        label="Scan or type the room code"
        onPress={() => goTo(links.scan)}
      />
    </Banner>
  );
}
