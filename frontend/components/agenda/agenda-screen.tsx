import type { Event } from '@event-companion/contract';
import { links } from '@event-companion/contract/shared/links';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Screen } from '@/components/shell/screen';
import { Button, IconButton } from '@/components/ui/button';
import { type Option, Segmented } from '@/components/ui/choices';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useAgenda } from '@/hooks/use-agenda';
import { useWide } from '@/hooks/use-wide';
import { colors, radius } from '@/styles/tokens';
import { zoneNote } from '@/utils/format';
import { goTo } from '@/utils/navigate';
import { AgendaList } from './agenda-list';
import { AgendaSearch } from './agenda-search';
import { DAY_WIDTH, DayStrip } from './day-strip';
import { FilterChips } from './filter-chips';
import { Timetable } from './timetable';

type AgendaView = 'timetable' | 'track' | 'time';

const VIEWS: Option<AgendaView>[] = [
  { value: 'timetable', label: 'Timetable' },
  { value: 'track', label: 'By track' },
  { value: 'time', label: 'By time' },
];
/** The switch between two views, with the page's gutters. */
const SWITCH_WIDTH = 180;

export function AgendaScreen({ event }: { event: Event }): ReactNode {
  const agenda = useAgenda(event);
  const { programme, filter, narrow, searching, slots } = agenda;
  const wide = useWide();
  const { width, fontScale } = useWindowDimensions();
  const [chosenView, setView] = useState<AgendaView>();
  const [searchOpen, setSearchOpen] = useState(false);

  const views = VIEWS.filter(
    ({ value }) => ({ timetable: wide, track: programme.tracks.length > 0, time: true })[value],
  );
  const view = (views.find(({ value }) => value === chosenView) ?? views[0])?.value ?? 'time';
  const timetable = view === 'timetable' && !searching && slots.length > 0;
  const hasSessions = programme.slots.length > 0;
  const note = zoneNote(event);

  const searchField = (
    <AgendaSearch value={filter.search} onChange={(search) => narrow({ search })} autoFocus={!wide} />
  );

  function toggleSearch(): void {
    setSearchOpen(!searchOpen);
    narrow({ search: '' });
  }

  const searchShown = searchOpen || filter.search !== '';
  const actions = wide ? (
    <>
      <View style={styles.search}>{searchField}</View>
      {width >= 1000 ? (
        <Button
          look="secondary"
          icon="calendar-outline"
          label="Add to my calendar"
          onPress={() => goTo(links.calendar)}
        />
      ) : (
        <IconButton icon="calendar-outline" label="Add to my calendar" onPress={() => goTo(links.calendar)} />
      )}
    </>
  ) : (
    <IconButton
      icon={searchShown ? 'close' : 'search'}
      label={searchShown ? 'Close search' : 'Search'}
      onPress={toggleSearch}
    />
  );

  const other = view === 'track' ? 'time' : 'track';
  const viewSwitch =
    wide || (programme.days.size * DAY_WIDTH + SWITCH_WIDTH) * fontScale <= width ? (
      <Segmented small label="View" options={views} value={view} onChange={setView} />
    ) : (
      <IconButton
        icon={other === 'time' ? 'time-outline' : 'albums-outline'}
        label={`Group by ${other}`}
        onPress={() => setView(other)}
        style={styles.compactSwitch}
      />
    );

  const controls = (
    <>
      {!wide && searchShown && searchField}
      {!searching && (
        <Row>
          <DayStrip days={[...programme.days.keys()]} value={filter.day} onChange={(day) => narrow({ day })} />
          {wide && note && <Text variant="secondary">{note}</Text>}
          {views.length > 1 && viewSwitch}
        </Row>
      )}
      <FilterChips agenda={agenda} />
    </>
  );

  return (
    <Screen
      title={wide ? `${event.title} · Agenda` : 'Agenda'}
      column="full"
      scroll={false}
      actions={hasSessions && actions}
      pinned={hasSessions && controls}
    >
      {timetable ? (
        <Timetable agenda={agenda} />
      ) : (
        <AgendaList
          key={`${agenda.selection} ${view}`}
          agenda={agenda}
          grouping={searching ? 'day' : view === 'track' ? 'track' : 'time'}
          note={wide && !searching ? undefined : note}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { width: 260 },
  compactSwitch: { backgroundColor: colors.track, borderRadius: radius.field },
});
