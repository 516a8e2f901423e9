import type { Body, Clash, Registration } from '@event-companion/contract';
import { readCode } from '@event-companion/contract/shared/codes';
import { links } from '@event-companion/contract/shared/links';
import { api } from '@/services/api';
import { ApiError } from '@/services/api-error';
import { refresh } from '@/services/query-client';
import { giveFeedback } from '@/services/verdict-feedback';
import { toast } from '@/stores/toast';
import { attendanceTally } from '@/utils/attendance-tally';
import { idsIn } from '@/utils/code-content';
import { replaceWith } from '@/utils/navigate';
import { NOT_VALID, type Verdict, wrongKind } from '@/utils/verdict';
import { useMyRegistrations } from './use-registrations';
import { useVerdict, type Verdicts } from './use-verdict';

interface CodeVerdict extends Verdict {
  /** Where to go from here. */
  next?: { label: string; path: string };
}

/** The event that the person is at: of those they are checked in to, the one closest to now. */
function currentEventId(registrations: Registration[], now: number): string | undefined {
  const distance = ({ event }: Registration): number =>
    Math.max(0, Date.parse(event.startsAt) - now, now - Date.parse(event.endsAt));
  return registrations.filter(({ status }) => status === 'checked_in').sort((a, b) => distance(a) - distance(b))[0]
    ?.eventId;
}

async function attend(code: string): Promise<CodeVerdict> {
  const reply = await api('POST /attendance', { body: { code } });
  const { message, session, alreadyAttended, attendedCount, certificateMinSessions } = reply;
  void refresh('/me/agenda', `/events/${session.eventId}/bookings/mine`);
  return {
    kind: alreadyAttended ? 'welcome' : 'accepted',
    title: message,
    detail: session.title,
    note: `${attendanceTally(attendedCount, certificateMinSessions)} attended.`,
    next: { label: 'Open', path: links.session(session.id) },
  };
}

async function connect(body: Body<'POST /connections'>): Promise<undefined> {
  const { id, person } = await api('POST /connections', { body });
  void refresh('/connections*');
  void giveFeedback('accepted');
  toast(`Connected with ${person.name}`);
  replaceWith(links.chat(id));
}

/** A short code does not show whether it is a room's or a person's. */
async function attendOrConnect(code: string, eventId: string | undefined): Promise<CodeVerdict | undefined> {
  return attend(code).catch((error: unknown) => {
    if (!(error instanceof ApiError && error.code === 'NOT_VALID')) throw error;
    if (eventId) return connect({ eventId, shortCode: code });
    return { ...NOT_VALID, note: 'If it is from a credential, check in at the entrance first.' };
  });
}

function explain(error: unknown): CodeVerdict {
  if (!(error instanceof ApiError)) throw error;
  // A forged code names an event that does not exist.
  if (error.isDenial || error.fields.eventId) return NOT_VALID;
  if (error.isOffline)
    return { kind: 'refused', title: error.message, note: 'Scan it again when you are back online.' };
  if (error.code !== 'CLASH') return { kind: 'refused', title: error.message };
  const canGiveUp = (error.body.clashes as Clash[]).every(({ replaceable }) => replaceable);
  return canGiveUp
    ? {
        kind: 'refused',
        title: error.message,
        note: 'Cancel it, then scan again.',
        next: { label: 'My agenda', path: links.myAgenda },
      }
    : { kind: 'refused', title: error.message, note: "Ask the room's staff to scan your credential." };
}

/** Does what a code is for: connects with a credential's holder, records attendance in a room, or opens a booth's page. */
export function useAnyCode(): Pick<Verdicts<CodeVerdict>, 'verdict' | 'busy'> & {
  /** Resolves to whether the code was good. */
  act: (text: string) => Promise<boolean>;
} {
  const { verdict, busy, decide } = useVerdict<CodeVerdict>();
  const registrations = useMyRegistrations().data ?? [];

  async function follow(text: string): Promise<CodeVerdict | undefined> {
    const read = readCode(text);
    if (read.kind === 'unknown') return wrongKind(text);
    const { kind, code } = read;
    if (kind === 'room') return attend(code);
    if (kind === 'short') return attendOrConnect(code, currentEventId(registrations, Date.now()));
    if (kind === 'credential') return connect({ eventId: idsIn(code).eventId, qrToken: code });
    // Only the path is ours to build: the link's own host is never opened.
    replaceWith(`${links.sponsor(idsIn(code).id)}?code=${code}`);
    return undefined;
  }

  return { verdict, busy, act: async (text) => (await decide(() => follow(text).catch(explain)))?.kind !== 'refused' };
}
