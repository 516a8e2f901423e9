import type { Event, SessionDemand } from '@event-companion/contract';
import { clockRange, dayLabel, localDay } from '@event-companion/contract/shared/local-time';
import { hasWords, searchText, searchWords } from '@event-companion/contract/shared/search';
import { type ReactNode, useState } from 'react';
import { SearchField } from '@/components/form/search-field';
import { Screen } from '@/components/shell/screen';
import { Button } from '@/components/ui/button';
import { Chips, type Option } from '@/components/ui/choices';
import { Column, Row } from '@/components/ui/layout';
import { List } from '@/components/ui/list';
import { StatTiles } from '@/components/ui/stats';
import { Heading, Text } from '@/components/ui/text';
import { useDemand } from '@/hooks/use-attendance';
import { useOpenFile } from '@/hooks/use-files';
import { useNow } from '@/hooks/use-now';
import { routeUrl } from '@/services/api';
import { roomToTrade, shortfall } from '@/utils/demand';
import { formatCount, zoneNote } from '@/utils/format';
import { DemandCard } from './demand-card';

const [ALL, TOO_SMALL, RUNNING] = ['all', 'too-small', 'running'];

function DayHeading({ eventId, day }: { eventId: string; day: string }): ReactNode {
  const file = useOpenFile();
  const url = routeUrl('GET /events/:id/room-codes.pdf', { params: { id: eventId }, query: { day } });
  return (
    <Row wrap style={{ justifyContent: 'space-between' }}>
      <Heading>{dayLabel(day)}</Heading>
      <Button
        look="quiet"
        icon="print-outline"
        label="Room codes"
        spokenLabel={`Room codes of ${dayLabel(day)}`}
        busy={file.busy}
        onPress={() => file.run({ url, name: `Room codes ${dayLabel(day)}.pdf` })}
      />
    </Row>
  );
}

function Totals({ sessions }: { sessions: SessionDemand[] }): ReactNode {
  const total = (count: 'reserved' | 'waiting' | 'attended'): number =>
    sessions.reduce((sum, session) => sum + (session.cancelled ? 0 : session[count]), 0);
  return (
    <StatTiles
      stats={[
        { label: 'Reserved', value: total('reserved') },
        { label: 'Waiting', value: total('waiting') },
        { label: 'Attended', value: total('attended') },
      ]}
    />
  );
}

export function DemandOverview({ event }: { event: Event }): ReactNode {
  const query = useDemand(event.id);
  const now = useNow();
  const [search, setSearch] = useState('');
  const [chosen, setChosen] = useState(ALL);
  const sessions = query.data ?? [];
  const rows = sessions.map((session) => {
    const open = !session.cancelled && now < Date.parse(session.endsAt);
    return {
      session,
      day: localDay(session.startsAt, event),
      text: searchText(session.title, session.room, session.track),
      running: open && now >= Date.parse(session.startsAt),
      tooSmall: open && shortfall(session) > 0,
    };
  });

  const tooSmall = rows.filter((row) => row.tooSmall).sort((a, b) => shortfall(b.session) - shortfall(a.session));
  const days = [...new Set(rows.map(({ day }) => day))];
  const views: (Option<string> & { rows: typeof rows })[] = [
    { value: ALL, label: 'All', rows },
    { value: RUNNING, label: 'Now', rows: rows.filter(({ running }) => running) },
    { value: TOO_SMALL, label: `Bigger room needed · ${formatCount(tooSmall.length)}`, rows: tooSmall },
    ...(days.length > 1 ? days : []).map((day) => ({
      value: day,
      label: dayLabel(day, 'short'),
      rows: rows.filter((row) => row.day === day),
    })),
  ].filter((view) => view.rows.length > 0);
  const view = views.find(({ value }) => value === chosen) ?? { value: ALL, rows };
  const words = searchWords(search);
  const shown = view.rows.filter(({ text }) => hasWords(text, words));
  const byDay = view.value !== TOO_SMALL;
  const note = zoneNote(event);

  return (
    <Screen title="Session attendance" scroll={false}>
      <List
        query={query}
        items={shown}
        keyExtractor={({ session }) => session.id}
        header={
          sessions.length > 0 && (
            <>
              <Totals sessions={sessions} />
              <SearchField label="Search title, room or track" value={search} onChange={setSearch} />
              {views.length > 1 && <Chips label="Show" options={views} value={view.value} onChange={setChosen} />}
              {note ? <Text variant="secondary">{note}</Text> : null}
            </>
          )
        }
        renderItem={({ session, day, running, tooSmall }, index) => (
          <Column gap="xs">
            {byDay && shown[index - 1]?.day !== day && <DayHeading eventId={event.id} day={day} />}
            <DemandCard
              session={session}
              when={`${byDay ? '' : `${dayLabel(day, 'short')}, `}${clockRange(session, event)}`}
              running={running}
              tooSmall={tooSmall}
              trade={tooSmall && !running ? roomToTrade(session, sessions) : undefined}
            />
          </Column>
        )}
        empty={
          sessions.length > 0
            ? { icon: 'search-outline', title: 'No session matches', message: 'Try fewer words, or another day.' }
            : {
                icon: 'time-outline',
                title: 'No sessions yet',
                message: 'Each session in the programme gets a roster here.',
              }
        }
      />
    </Screen>
  );
}
