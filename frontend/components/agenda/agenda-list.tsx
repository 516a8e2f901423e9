import { dayLabel } from '@event-companion/contract/shared/local-time';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { SessionRow } from '@/components/bookings/session-row';
import { SponsorSlot } from '@/components/sponsors/sponsor-slot';
import { Button } from '@/components/ui/button';
import { Fact } from '@/components/ui/fact';
import { List } from '@/components/ui/list';
import type { EmptyProps } from '@/components/ui/states';
import { Heading, Text } from '@/components/ui/text';
import type { Agenda } from '@/hooks/use-agenda';
import { useNow } from '@/hooks/use-now';
import { withCount } from '@/hooks/use-sessions';
import { layout, space } from '@/styles/tokens';
import { type AgendaRow, agendaRows, type Grouping } from '@/utils/agenda-rows';
import { counted } from '@/utils/format';
import { type Slot, upNext } from '@/utils/programme-index';

/** Fewer than these are quicker to scroll past than to unfold. */
const FOLD_FROM = 3;
const TYPICAL_ROW = 120;
/** The header, the days and the chips. */
const ABOVE_LIST = 150;

function nothingFound({ programme, filter, narrow, found, searching }: Agenda): EmptyProps {
  if (programme.slots.length === 0)
    return { icon: 'time-outline', title: 'No sessions yet', message: 'They appear once the organizers add them.' };
  const showAll = { label: 'Show all sessions', onPress: () => narrow({ mine: false, track: undefined, search: '' }) };
  if (searching)
    return { icon: 'search-outline', title: 'No sessions match', message: 'Try fewer words.', action: showAll };
  const day = found.find((slot) => slot.day > filter.day)?.day ?? found[0]?.day;
  const action = day ? { label: `See ${dayLabel(day)}`, onPress: () => narrow({ day }) } : showAll;
  if (!filter.mine) return { icon: 'albums-outline', title: `Nothing in ${filter.track} on this day`, action };
  return {
    icon: 'bookmark-outline',
    title: filter.track ? `Nothing of yours in ${filter.track} on this day` : 'Nothing reserved on this day',
    message: 'The sessions that you reserve or wait for appear here.',
    action,
  };
}

/** On a day that is under way, what had ended when the agenda was opened. So no row goes from under a finger. */
function isEarlier({ end }: Slot, { openedAt }: Agenda): boolean {
  return end <= openedAt;
}

interface Props {
  agenda: Agenda;
  grouping: Grouping;
  /** The event's zone, where the device's differs. */
  note: string | undefined;
}

export function AgendaList({ agenda, grouping, note }: Props): ReactNode {
  const { event, programme, slots, counts, filter, searching } = agenda;
  const [unfolded, setUnfolded] = useState(false);
  const { height } = useWindowDimensions();
  const next = upNext(programme, event, useNow());

  const current = slots.filter((slot) => !isEarlier(slot, agenda));
  const earlier = slots.length - current.length;
  const folded = !unfolded && !searching && !filter.mine && earlier >= FOLD_FROM && current.length > 0;
  const rows = agendaRows(folded ? current : slots, grouping, event, event.hasPlacements);

  function renderRow(row: AgendaRow): ReactElement {
    if (row.kind === 'heading') return <Heading style={styles.heading}>{row.title}</Heading>;
    if (row.kind === 'sponsor') return <SponsorSlot eventId={event.id} place="agenda" index={row.turn} />;
    const { session, color } = row.slot;
    return (
      <SessionRow
        session={withCount(session, counts)}
        event={event}
        accent={color}
        showTrack={grouping !== 'track' && !filter.track}
        upNext={next.has(session.id)}
      />
    );
  }

  const header = (note || searching || folded) && slots.length > 0 && (
    <>
      {note && <Fact icon="globe-outline">{note}</Fact>}
      {searching && (
        <Text variant="secondary" role="status">
          {counted(slots.length, 'session')} found
        </Text>
      )}
      {folded && (
        <Button
          look="soft"
          icon="chevron-up"
          label={`Show ${counted(earlier, 'earlier session')}`}
          onPress={() => setUnfolded(true)}
        />
      )}
    </>
  );

  return (
    <List
      query={agenda.query}
      items={rows}
      renderItem={renderRow}
      header={header}
      empty={nothingFound(agenda)}
      initialNumToRender={Math.ceil((height - ABOVE_LIST) / TYPICAL_ROW)}
      maxToRenderPerBatch={4}
      windowSize={5}
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { maxWidth: layout.columns.feed, paddingTop: 0, gap: space.sm },
  heading: { paddingTop: space.xs },
});
