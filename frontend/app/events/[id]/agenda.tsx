import { dayLabel, localDay } from '@event-companion/contract/shared/local-time';
import { hasWords, searchText, searchWords } from '@event-companion/contract/shared/search';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { SearchField } from '@/components/form/search-field';
import { SponsorSlot } from '@/components/sponsors/sponsor-slot';
import { Chip, Chips } from '@/components/ui/choices';
import { Column, Row } from '@/components/ui/layout';
import { useMyAgendas } from '@/hooks/use-bookings';
import { useNow } from '@/hooks/use-now';
import { SessionRow } from '@/components/bookings/session-row';
import { Screen, ScreenFor } from '@/components/shell/screen';
import { List } from '@/components/ui/list';
import { useEvent } from '@/hooks/use-events';
import { useSessions } from '@/hooks/use-sessions';

export default function AgendaRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const event = useEvent(id);
  const sessions = useSessions(id);
  const now = useNow();
  const [chosenDay, setDay] = useState<string>();
  const [search, setSearch] = useState('');
  const [mineOnly, setMineOnly] = useState(false);
  const mine = new Set(useMyAgendas().data?.flatMap(({ entries }) => entries.map((entry) => entry.session.id)));
  const words = searchWords(search);
  return (
    <ScreenFor title="Agenda" query={event}>
      {(zone) => {
        const dayOf = sessions.data?.map((session) => localDay(session.startsAt, zone)) ?? [];
        const days = [...new Set(dayOf)];
        const day = days.find((each) => each === (chosenDay ?? localDay(now, zone))) ?? days[0] ?? '';
        const shown = sessions.data?.filter(
          (session, index) =>
            (!mineOnly || mine.has(session.id)) &&
            (words.length > 0
              ? hasWords(searchText(session.title, session.room, ...session.speakers.map(({ name }) => name)), words)
              : dayOf[index] === day),
        );
        return (
          <Screen
            title="Agenda"
            scroll={false}
            pinned={
              <>
                <SearchField label="Title, speaker or room" value={search} onChange={setSearch} />
                <Row>
                  <Chip label="Mine" selected={mineOnly} onPress={() => setMineOnly(!mineOnly)} />
                  <Column grow>
                    <Chips
                      label="Day"
                      options={days.map((value) => ({ value, label: dayLabel(value, 'short') }))}
                      value={day}
                      onChange={setDay}
                    />
                  </Column>
                </Row>
              </>
            }
          >
            <List
              key={day}
              query={sessions}
              items={shown}
              renderItem={(session, index) => (
                <Column>
                  <SessionRow session={session} event={zone} />
                  {index % 5 === 4 && <SponsorSlot eventId={id} place="agenda" index={(index - 4) / 5} />}
                </Column>
              )}
              empty={{ icon: 'time-outline', title: days.length > 0 ? 'No sessions match.' : 'No sessions yet.' }}
            />
          </Screen>
        );
      }}
    </ScreenFor>
  );
}
