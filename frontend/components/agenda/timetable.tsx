import type { Sponsor } from '@event-companion/contract';
import { clockTime } from '@event-companion/contract/shared/local-time';
import { type ReactNode, use, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SponsorSlot } from '@/components/sponsors/sponsor-slot';
import { Column } from '@/components/ui/layout';
import { PageFrame } from '@/components/ui/page-frame';
import { Text } from '@/components/ui/text';
import type { Agenda } from '@/hooks/use-agenda';
import { useOwnAgenda } from '@/hooks/use-bookings';
import { useNow } from '@/hooks/use-now';
import { withCount } from '@/hooks/use-sessions';
import { useSponsors } from '@/hooks/use-sponsors';
import { colors, radius, space } from '@/styles/tokens';
import type { OwnAgenda } from '@/utils/own-agenda';
import { type Direction, intersects, layOutTimetable, neighbour, type TimetableLayout } from '@/utils/timetable-layout';
import { KeptInView, Pane } from './pane';
import type { Offset } from './pane-props';
import { SessionPreview } from './session-preview';
import { TimetableCell } from './timetable-cell';

const HEAD_HEIGHT = 42;
const SIDE_WIDTH = 62;
/** Left free so that a scroll bar does not make the rooms scroll sideways. */
const SCROLL_BAR = 16;
/** Cells are drawn this far beyond the view, and chosen again each time it has moved by as much. */
const STEP = 120;
const MARGIN_AFTER_MS = 150;

const inSteps = (offset: number): number => Math.floor(Math.max(0, offset) / STEP) * STEP;

interface Size {
  width: number;
  height: number;
}

function RoomNames({ rooms }: Pick<TimetableLayout, 'rooms'>): ReactNode {
  return rooms.map(({ name, left, width }) => (
    <View key={name} style={[styles.room, { left, width }]}>
      <KeptInView left={left} width={width}>
        <Text variant="control" color={colors.onTeal} numberOfLines={1} style={styles.roomName}>
          {name}
        </Text>
      </KeptInView>
    </View>
  ));
}

interface GridProps {
  agenda: Agenda;
  own: OwnAgenda;
  sponsors: Sponsor[] | undefined;
  layout: TimetableLayout;
  size: Size;
  fontScale: number;
  onOpen: (id: string) => void;
}

function Grid({ agenda: { event, counts }, own, sponsors, layout, size, fontScale, onOpen }: GridProps): ReactNode {
  const now = useNow();
  const nowTop = layout.topOf(now);
  const underWay = nowTop >= 0 && nowTop <= layout.height;
  const initialY = underWay ? Math.max(0, Math.min(nowTop - size.height / 4, layout.height - size.height)) : 0;
  const [x, setX] = useState(0);
  const [y, setY] = useState(inSteps(initialY));
  const [focusedId, setFocusedId] = useState<string>();
  const [steeredId, setSteeredId] = useState<string>();

  // What is in view is shown first. A deferred value would draw the margin before that frame is out.
  const [withMargin, setWithMargin] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setWithMargin(true), MARGIN_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  const near = withMargin
    ? { left: x - STEP, top: y - STEP, width: size.width + 2 * STEP, height: size.height + 2 * STEP }
    : { left: 0, top: initialY, ...size };
  const focused = layout.cells.find(({ slot }) => slot.session.id === focusedId);
  const drawn = layout.cells.filter((cell) => cell === focused || intersects(cell, near));
  const tabStop = focused ?? drawn.find((cell) => cell.top >= y && cell.left >= x) ?? drawn[0];
  const marks = layout.marks.filter(({ top }) => top >= near.top - STEP && top <= near.top + near.height);

  function scrolled(offset: Offset): void {
    setX(inSteps(offset.x));
    setY(inSteps(offset.y));
  }

  function steer(direction: Direction): void {
    const id = focused && neighbour(layout.cells, focused, direction)?.slot.session.id;
    if (!id) return;
    setFocusedId(id);
    setSteeredId(id);
  }

  function noteFocus(id: string): void {
    setFocusedId(id);
    setSteeredId(undefined);
  }

  const isUnderClock = (top: number): boolean => underWay && nowTop > top - 12 && nowTop < top + 32 * fontScale;
  const hours = (
    <>
      {marks.map(({ label, top }) => (
        <Text key={top} variant="secondary" style={[styles.hour, { top }]}>
          {isUnderClock(top) ? '' : label}
        </Text>
      ))}
      {underWay && (
        <Text
          variant="caption"
          color={colors.onTeal}
          centered
          style={[styles.clock, { top: Math.max(0, nowTop - 10) }]}
        >
          {clockTime(now, event)}
        </Text>
      )}
    </>
  );

  return (
    <Pane
      width={layout.width}
      height={layout.height}
      head={<RoomNames rooms={layout.rooms.filter((room) => intersects({ ...near, ...room }, near))} />}
      headHeight={HEAD_HEIGHT * fontScale}
      side={hours}
      sideWidth={SIDE_WIDTH * fontScale}
      initialY={initialY}
      onScroll={scrolled}
      onArrow={steer}
    >
      {marks.map(({ top }) => (
        <View key={top} style={[styles.rule, { top }]} />
      ))}
      {drawn.map((cell) => {
        const { session } = cell.slot;
        return (
          <TimetableCell
            key={session.id}
            cell={cell}
            session={withCount(session, counts)}
            event={event}
            own={own}
            now={now}
            fontScale={fontScale}
            sponsorName={sponsors?.find(({ id }) => id === session.sponsorId)?.name}
            tabStop={cell === tabStop}
            takesFocus={session.id === steeredId}
            onFocus={noteFocus}
            onOpen={onOpen}
          />
        );
      })}
      {underWay && <View testID="now-line" style={[styles.now, { top: nowTop - 1 }]} />}
    </Pane>
  );
}

/** One day as rooms against hours. Only the cells in view are drawn. */
export function Timetable({ agenda }: { agenda: Agenda }): ReactNode {
  const { event, slots, programme, counts } = agenda;
  const own = useOwnAgenda();
  const sponsors = useSponsors(event.id, Infinity).data;
  const frame = use(PageFrame);
  const fontScale = Math.max(1, useWindowDimensions().fontScale);
  const panel = useRef<View>(null);
  const [width, setWidth] = useState(0);
  const [height, setHeight] = useState(0);
  const [openId, setOpenId] = useState<string>();
  const size = { width: width - SIDE_WIDTH * fontScale - SCROLL_BAR, height: height - HEAD_HEIGHT * fontScale };
  const layout = width > 0 && layOutTimetable(slots, event, size.width, fontScale);
  const open = programme.slots.find(({ session }) => session.id === openId);

  function measured(box: Size | undefined): void {
    // A screen behind another measures nothing, and must keep its place.
    if (!box?.width) return;
    setWidth(Math.round(box.width));
    setHeight(Math.round(box.height));
  }

  // `onLayout` comes a frame late, which would show an empty panel first.
  useLayoutEffect(() => measured(panel.current?.getBoundingClientRect?.()), []);

  return (
    <Column style={[frame, styles.page]}>
      <View
        ref={panel}
        role="group"
        aria-label="Timetable"
        testID="timetable-panel"
        onLayout={({ nativeEvent }) => measured(nativeEvent.layout)}
        style={styles.panel}
      >
        {layout && (
          <Grid
            key={agenda.selection}
            agenda={agenda}
            own={own}
            sponsors={sponsors}
            layout={layout}
            size={size}
            fontScale={fontScale}
            onOpen={setOpenId}
          />
        )}
      </View>
      <SponsorSlot eventId={event.id} place="agenda" />
      {open && (
        <SessionPreview session={withCount(open.session, counts)} event={event} onClose={() => setOpenId(undefined)} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, paddingTop: space.xs },
  panel: {
    flex: 1,
    overflow: 'hidden',
    backgroundColor: colors.card,
    borderRadius: radius.panel,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
  room: { position: 'absolute', top: 0, bottom: 0 },
  roomName: { marginVertical: 'auto', paddingHorizontal: space.md },
  hour: {
    position: 'absolute',
    left: 0,
    right: 0,
    paddingLeft: space.md,
    paddingTop: space.xs,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  rule: { position: 'absolute', left: 0, right: 0, height: 1, backgroundColor: colors.hairline },
  now: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 2,
    backgroundColor: colors.danger,
    opacity: 0.6,
    pointerEvents: 'none',
  },
  clock: {
    position: 'absolute',
    left: space.sm,
    right: 0,
    paddingVertical: 2,
    borderRadius: radius.field,
    overflow: 'hidden',
    backgroundColor: colors.danger,
  },
});
