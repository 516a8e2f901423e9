import type { AgendaEntry, EventSummary } from '@event-companion/contract';
import type { BadgeProps } from '@/components/ui/badge';
import { statusNow } from './event-status';
import { counted, formatCount } from './format';
import { clashesWith, type OwnAgenda, type SeatSession, takesBookings } from './own-agenda';

const FEW_SEATS = 10;

export interface SeatStatus {
  entry: AgendaEntry | undefined;
  /** The session is, or its event. */
  cancelled: boolean;
  clashes: AgendaEntry[];
  /** Most important first. */
  badges: BadgeProps[];
  /** What the session's one button does. */
  offer: 'reserve' | 'cancel' | 'leave' | undefined;
  verb: 'Reserve' | 'Enrol';
}

export function seatsBadge({ seatsLeft, waiting }: SeatSession): BadgeProps | undefined {
  if (typeof seatsLeft !== 'number') return undefined;
  if (seatsLeft === 0) return { tone: 'alert', label: waiting ? `Full · ${formatCount(waiting)} waiting` : 'Full' };
  return { tone: seatsLeft <= FEW_SEATS ? 'warning' : 'tag', label: `${counted(seatsLeft, 'seat')} left` };
}

function standingBadge({ booking, speaking, position }: AgendaEntry): BadgeProps {
  if (booking?.status === 'attended') return { tone: 'positive', icon: 'checkmark-done', label: 'Attended' };
  if (speaking) return { tone: 'positive', icon: 'mic-outline', label: 'Speaking' };
  if (booking) return { tone: 'positive', icon: 'checkmark', label: 'Reserved' };
  return { tone: 'warning', icon: 'hourglass-outline', label: `Waiting, number ${position}` };
}

/** Where a person stands with a session. It only foretells: the server decides when the button is pressed. */
export function seatStatus(session: SeatSession, event: EventSummary, own: OwnAgenda, now: number): SeatStatus {
  const entry = own.bySession.get(session.id);
  const eventStatus = statusNow(event, now);
  const cancelled = session.cancelled || eventStatus === 'cancelled';
  const open = !cancelled && eventStatus !== 'draft' && takesBookings(session, now);
  const clashes = open ? clashesWith(session, own) : [];

  const badges: BadgeProps[] = [];
  const seats = open && !entry && seatsBadge(session);
  if (cancelled) badges.push({ tone: 'alert', icon: 'close', label: 'Cancelled' });
  else if (entry) badges.push(standingBadge(entry));
  if (seats) badges.push(seats);
  if (open && entry?.moved) badges.push({ tone: 'warning', label: 'Moved' });
  if (clashes.length > 0) badges.push({ tone: 'alert', label: 'Clashes' });

  let offer: SeatStatus['offer'];
  if (!entry) offer = open ? 'reserve' : undefined;
  else if (eventStatus === 'cancelled') offer = undefined;
  else if (entry.position) offer = 'leave';
  else if (entry.booking?.status === 'reserved' && (session.cancelled || now < Date.parse(session.startsAt)))
    offer = 'cancel';

  return { entry, cancelled, clashes, badges, offer, verb: eventStatus === 'live' ? 'Enrol' : 'Reserve' };
}
