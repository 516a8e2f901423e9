import type { Event } from '@event-companion/contract';
import type { ReactNode } from 'react';
import { OrganizersOnly } from '@/components/shell/organizers-only';
import { ScreenFor } from '@/components/shell/screen';
import { useEvent } from '@/hooks/use-events';
import { useSessionToEdit } from '@/hooks/use-session-editing';
import { SessionForm } from './session-form';

function FormFromSession({ sessionId, ...props }: { event: Event; sessionId: string; copy?: boolean }): ReactNode {
  const session = useSessionToEdit(sessionId);
  return (
    <ScreenFor title="Session" query={session}>
      {(data) => <SessionForm {...props} session={data} />}
    </ScreenFor>
  );
}

/** Loads what the session form starts from. Without `sessionId` it starts empty. */
export function SessionEditor({
  eventId,
  sessionId,
  copy,
}: {
  eventId: string;
  sessionId?: string;
  copy?: boolean;
}): ReactNode {
  const event = useEvent(eventId);
  return (
    <OrganizersOnly>
      <ScreenFor title="Session" query={event}>
        {(data) =>
          sessionId ? <FormFromSession event={data} sessionId={sessionId} copy={copy} /> : <SessionForm event={data} />
        }
      </ScreenFor>
    </OrganizersOnly>
  );
}
