import { links } from '@event-companion/contract/shared/links';
import { timeSpan } from '@event-companion/contract/shared/local-time';
import { hasWords, searchText, searchWords } from '@event-companion/contract/shared/search';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SearchField } from '@/components/form/search-field';
import { VerdictBanner } from '@/components/scanner/verdict-banner';
import { Screen } from '@/components/shell/screen';
import { Banner } from '@/components/ui/banner';
import { Button, IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Segmented } from '@/components/ui/choices';
import { Column, Row } from '@/components/ui/layout';
import { List } from '@/components/ui/list';
import type { EmptyProps } from '@/components/ui/states';
import { Heading, Text } from '@/components/ui/text';
import { useIsOrganizer } from '@/hooks/use-account';
import { type Room, useRoomMarks, useRoster, useWithoutSeat } from '@/hooks/use-attendance';
import { useDebounced } from '@/hooks/use-debounced';
import { useOpenFile } from '@/hooks/use-files';
import { routeUrl } from '@/services/api';
import { space } from '@/styles/tokens';
import { formatCount } from '@/utils/format';
import { goTo } from '@/utils/navigate';
import { DemandBar } from './demand-bar';
import { RoomCodeDisplay } from './room-code-display';
import { RosterRow, WaitingRow } from './roster-row';
import { WithoutSeat } from './without-seat';

const NO_MATCH: EmptyProps = { icon: 'search-outline', title: 'Nobody matches', message: 'Try part of the name.' };
const NO_SEATS_TAKEN: EmptyProps = {
  icon: 'people-outline',
  title: 'Nobody has a seat yet',
  message: 'Scan a credential or search for a name to give that person a seat and mark them.',
};

function RoomTools({ room }: { room: Room }): ReactNode {
  const { id, eventId, title, cancelled } = room.session;
  const [displaying, setDisplaying] = useState(false);
  const file = useOpenFile();
  const poster = {
    url: routeUrl('GET /sessions/:id/room-code.pdf', { params: { id } }),
    name: `Room code ${title.slice(0, 60)}.pdf`,
  };
  if (cancelled) return <Banner title="This session is cancelled" message="Nobody can be marked as attending it." />;
  return (
    <Row wrap>
      <Button
        icon="scan-outline"
        label="Scan"
        spokenLabel="Scan credentials"
        onPress={() => goTo(`${links.roster(eventId, id)}/scan`)}
        style={styles.tool}
      />
      <Button
        look="secondary"
        icon="qr-code-outline"
        label="Room code"
        onPress={() => setDisplaying(true)}
        style={styles.tool}
      />
      <Button
        look="secondary"
        icon="print-outline"
        label="Print"
        spokenLabel="Print the room code"
        busy={file.busy}
        onPress={() => file.run(poster)}
        style={styles.tool}
      />
      {displaying && <RoomCodeDisplay room={room} onClose={() => setDisplaying(false)} />}
    </Row>
  );
}

export function Roster({ room }: { room: Room }): ReactNode {
  const { session, event, waitingList } = room;
  const isOrganizer = useIsOrganizer();
  const [chosen, setChosen] = useState<'seats' | 'waiting'>('seats');
  const [search, setSearch] = useState('');
  const q = useDebounced(search.trim());
  const roster = useRoster(session.id, q);
  const view = waitingList.length > 0 ? chosen : 'seats';
  const withoutSeat = useWithoutSeat(event.id, view === 'seats' && !session.cancelled ? q : '', roster);
  const { verdict, busy, pick, action } = useRoomMarks(session.id);
  const words = searchWords(q);
  const waiting = waitingList
    .map((person, index) => ({ id: `waiting-${index}`, person, position: index + 1 }))
    .filter(({ person }) => hasWords(searchText(person.name, person.company), words));

  return (
    <Screen
      title="Roster"
      scroll={false}
      footer={(verdict || busy) && <VerdictBanner verdict={verdict} busy={busy} prompt="" action={action} />}
      actions={
        isOrganizer && (
          <IconButton
            icon="create-outline"
            label="Edit session"
            onPress={() => goTo(links.editSession(event.id, session.id))}
          />
        )
      }
    >
      <List<NonNullable<typeof roster.data>[number] | (typeof waiting)[number]>
        query={view === 'seats' ? roster : { ...roster, loadMore: undefined }}
        items={view === 'seats' ? roster.data : waiting}
        keyExtractor={({ id }) => id}
        contentContainerStyle={styles.list}
        header={
          <>
            <Card outlined>
              <Column gap="none">
                <Heading>{session.title}</Heading>
                <Text variant="secondary">
                  {timeSpan(session, event)} · {session.room}
                </Text>
              </Column>
              <DemandBar session={session} />
            </Card>
            <RoomTools room={room} />
            {waitingList.length > 0 && (
              <Segmented
                label="List"
                value={view}
                onChange={setChosen}
                options={[
                  { value: 'seats', label: `Seats · ${formatCount(session.reserved)}` },
                  { value: 'waiting', label: `Waiting · ${formatCount(waitingList.length)}` },
                ]}
              />
            )}
            <SearchField label="Search by name or company" value={search} onChange={setSearch} />
            {(view === 'waiting' || Boolean(roster.data?.length)) && (
              <Text variant="secondary">
                {view === 'seats'
                  ? 'Tap a name to mark attendance, and again to take it back. Search to find someone without a seat.'
                  : 'People move up by themselves when a seat comes free or seats are added.'}
              </Text>
            )}
          </>
        }
        renderItem={(item) =>
          'position' in item ? (
            <WaitingRow person={item.person} position={item.position} />
          ) : (
            <RosterRow sessionId={session.id} entry={item} />
          )
        }
        empty={withoutSeat.length > 0 ? null : q ? NO_MATCH : NO_SEATS_TAKEN}
        footer={withoutSeat.length > 0 && <WithoutSeat people={withoutSeat} busy={busy} onMark={pick} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { gap: space.sm }, tool: { flexGrow: 1, paddingHorizontal: space.sm } });
