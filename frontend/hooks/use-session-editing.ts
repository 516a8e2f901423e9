import type { Body, Session, SessionImpact } from '@event-companion/contract';
import { api } from '@/services/api';
import { updateReply } from '@/services/query-client';
import { confirm } from '@/stores/confirm';
import { counted } from '@/utils/format';
import { type Action, type Loadable, useAction, useApiQuery } from './use-api';

type Changes = Body<'PATCH /sessions/:id'>;

/** What a change to an event's sessions or speakers makes stale. */
export function programmePaths(eventId: string): string[] {
  return [
    ...['programme', 'seats', 'speakers'].map((path) => `/events/${eventId}/${path}`),
    '/sessions/*',
    '/speakers/*',
  ];
}

export function impactLines({
  affected = 0,
  newlyClashing,
  notified,
}: Omit<SessionImpact, 'affected'> & { affected?: number }): string[] {
  return [
    affected > 0 && `${counted(affected, 'person has', 'people have')} reserved it.`,
    newlyClashing > 0 && `${counted(newlyClashing, 'person', 'people')} will now have a clash.`,
    notified > 0 && `${counted(notified, 'registrant')} will be notified.`,
  ].filter((line) => line !== false);
}

function agreed(impact: SessionImpact, changes: Changes): Promise<boolean> | boolean {
  const message = [impactLines(impact).join('\n'), ...impact.warnings].filter(Boolean).join('\n\n');
  if (changes.cancelled) {
    return confirm({
      title: 'Cancel this session?',
      message: message || 'It stays in the agenda, marked as cancelled.',
      yes: 'Cancel session',
      no: 'Keep it',
      destructive: true,
    });
  }
  if (!message) return true;
  const yes = impact.notified > 0 ? 'Save and notify' : 'Save anyway';
  return confirm({ title: 'Before you save', message, yes, no: 'Keep editing' });
}

/** Creates a session, or changes the one with this id, after showing whom that affects. Undefined if they back out. */
export function useSaveSession(eventId: string, id: string | undefined): Action<Changes, Session | undefined> {
  async function save(body: Changes): Promise<Session | undefined> {
    if (id) {
      const call = { params: { id }, body };
      if (!(await agreed(await api('POST /sessions/:id/check', call), body))) return undefined;
      return api('PATCH /sessions/:id', call);
    }
    const call = { params: { id: eventId }, body: body as Body<'POST /events/:id/sessions'> };
    if (!(await agreed(await api('POST /events/:id/sessions/check', call), body))) return undefined;
    return api('POST /events/:id/sessions', call);
  }
  return useAction(save, {
    errors: 'inline',
    refresh: programmePaths(eventId),
    onSuccess: (session) => session && updateReply('GET /sessions/:id', { params: { id: session.id } }, () => session),
  });
}

/** Never the copy on the device, which may be old or lack its description. */
export function useSessionToEdit(id: string): Loadable<Session> {
  return useApiQuery('GET /sessions/:id', { params: { id } });
}
