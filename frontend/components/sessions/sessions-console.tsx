import type { Event } from '@event-companion/contract';
import { links } from '@event-companion/contract/shared/links';
import { clockRange, dayLabel, localDay } from '@event-companion/contract/shared/local-time';
import { hasWords, searchText, searchWords } from '@event-companion/contract/shared/search';
import { sessionWarnings } from '@event-companion/contract/shared/session-warnings';
import { type ReactNode, useState } from 'react';
import { AddButton } from '@/components/console/add-button';
import { SearchField } from '@/components/form/search-field';
import { ExportButton } from '@/components/imports/export-button';
import { Screen } from '@/components/shell/screen';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Chips } from '@/components/ui/choices';
import { Column, Row } from '@/components/ui/layout';
import { List } from '@/components/ui/list';
import { Heading, Text } from '@/components/ui/text';
import { type AgendaSession, useSessions } from '@/hooks/use-sessions';
import { routeUrl } from '@/services/api';
import { colors } from '@/styles/tokens';
import { counted, formatCount, zoneNote } from '@/utils/format';
import { goTo } from '@/utils/navigate';

const [ALL, TO_CHECK] = ['all', 'check'];

function seatsLabel({ seats, seatsLeft, waiting }: AgendaSession): string | undefined {
  if (seats === null) return undefined;
  if (seatsLeft === null) return counted(seats, 'seat');
  return `${formatCount(seatsLeft)} of ${formatCount(seats)} left${waiting > 0 ? ` · ${formatCount(waiting)} waiting` : ''}`;
}

function SessionCard({
  session,
  event,
  warnings,
}: {
  session: AgendaSession;
  event: Event;
  warnings?: string[];
}): ReactNode {
  const { title, room, track, speakers, isBreak, cancelled } = session;
  const place = `${clockRange(session, event)} · ${room}`;
  const seats = seatsLabel(session);
  return (
    <Card
      label={[`Edit ${title}`, place, ...(cancelled ? ['cancelled'] : []), ...(warnings ?? [])].join(', ')}
      onPress={() => goTo(links.editSession(event.id, session.id))}
      accent={warnings ? colors.coral : isBreak || cancelled ? colors.handle : colors.teal}
    >
      <Column gap="none">
        <Text variant="control">{place}</Text>
        <Text variant="strong">{title}</Text>
        {speakers.length > 0 && (
          <Text variant="secondary" numberOfLines={2}>
            {speakers.map(({ name }) => name).join(', ')}
          </Text>
        )}
      </Column>
      {(cancelled || isBreak || Boolean(track ?? seats)) && (
        <Row wrap>
          {cancelled && <Badge tone="alert" label="Cancelled" />}
          {isBreak && <Badge tone="neutral" icon="cafe-outline" label="Break" />}
          {track ? <Badge label={track} /> : null}
          {seats ? <Badge tone="neutral" icon="people-outline" label={seats} /> : null}
        </Row>
      )}
      {warnings?.map((warning, index) => (
        <Text key={index} variant="secondary" color={colors.caution}>
          {warning}
        </Text>
      ))}
    </Card>
  );
}

export function SessionsConsole({ event }: { event: Event }): ReactNode {
  const query = useSessions(event.id);
  const [search, setSearch] = useState('');
  const [chosen, setChosen] = useState(ALL);
  const sessions = query.data ?? [];
  const warnings = sessionWarnings(sessions, event);
  const rows = sessions.map((session) => ({
    session,
    day: localDay(session.startsAt, event),
    text: searchText(session.title, session.room, session.track, ...session.speakers.map(({ name }) => name)),
  }));
  const days = [...new Set(rows.map(({ day }) => day))];
  const filters = [
    { value: ALL, label: `All ${formatCount(sessions.length)}` },
    ...(warnings.size > 0
      ? [{ value: TO_CHECK, label: `${formatCount(warnings.size)} to check`, icon: 'alert-circle-outline' as const }]
      : []),
    ...(days.length > 1 ? days.map((day) => ({ value: day, label: dayLabel(day, 'short') })) : []),
  ];
  const filter = filters.some(({ value }) => value === chosen) ? chosen : ALL;
  const words = searchWords(search);
  const shown = rows.filter(
    ({ session, day, text }) =>
      (filter === ALL || filter === day || (filter === TO_CHECK && warnings.has(session.id))) && hasWords(text, words),
  );
  const target = { params: { id: event.id } };
  const add = (): void => goTo(links.newSession(event.id));
  const note = zoneNote(event);

  return (
    <Screen
      title="Sessions"
      scroll={false}
      actions={<AddButton label="New session" onPress={add} />}
      pinned={
        sessions.length > 0 && <SearchField label="Search title, speaker or room" value={search} onChange={setSearch} />
      }
    >
      <List
        query={query}
        items={shown}
        keyExtractor={({ session }) => session.id}
        header={
          <>
            <Row wrap>
              <Button
                grow
                look="secondary"
                icon="cloud-upload-outline"
                label="Import"
                onPress={() => goTo(`${links.eventConsole(event.id)}/sessions/import`)}
              />
              <ExportButton
                grow
                name="programme"
                urls={{
                  csv: routeUrl('GET /events/:id/sessions.csv', target),
                  xlsx: routeUrl('GET /events/:id/sessions.xlsx', target),
                }}
              />
            </Row>
            {filters.length > 1 && <Chips label="Show" options={filters} value={filter} onChange={setChosen} />}
            {note ? <Text variant="secondary">{note}</Text> : null}
          </>
        }
        renderItem={({ session, day }, index) => (
          <Column gap="sm">
            {shown[index - 1]?.day !== day && <Heading>{dayLabel(day)}</Heading>}
            <SessionCard session={session} event={event} warnings={warnings.get(session.id)} />
          </Column>
        )}
        empty={
          sessions.length > 0
            ? { icon: 'search-outline', title: 'No session matches', message: 'Try fewer words, or another day.' }
            : {
                icon: 'time-outline',
                title: 'No sessions yet',
                message: 'Add them one by one, or import a spreadsheet or a pretalx schedule.',
                action: { label: 'Add the first session', onPress: add },
              }
        }
      />
    </Screen>
  );
}
