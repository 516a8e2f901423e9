import type { ReactNode } from 'react';
import { SessionRow } from '@/components/bookings/session-row';
import { Screen } from '@/components/shell/screen';
import { List } from '@/components/ui/list';
import { useMyAgendas } from '@/hooks/use-bookings';

export default function MyAgendaRoute(): ReactNode {
  const agendas = useMyAgendas();
  const rows = agendas.data?.flatMap(({ event, entries }) =>
    entries.map(({ session }) => ({ id: session.id, session, event })),
  );
  return (
    <Screen kind="tab" title="My agenda" scroll={false}>
      <List
        query={agendas}
        items={rows}
        renderItem={({ session, event }) => <SessionRow session={session} event={event} />}
        empty={{
          icon: 'time-outline',
          title: 'Nothing reserved yet.',
          message: "Reserve sessions in an event's agenda.",
        }}
      />
    </Screen>
  );
}
