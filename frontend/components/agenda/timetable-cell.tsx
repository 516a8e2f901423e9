import type { EventSummary } from '@event-companion/contract';
import { clockRange } from '@event-companion/contract/shared/local-time';
import { type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, type View } from 'react-native';
import { speakerNames } from '@/components/bookings/session-row';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { AgendaSession } from '@/hooks/use-sessions';
import { colors, radius, space, tones } from '@/styles/tokens';
import { dotted } from '@/utils/format';
import type { OwnAgenda } from '@/utils/own-agenda';
import { seatStatus } from '@/utils/seat-status';
import type { Cell } from '@/utils/timetable-layout';

const LINE = 19;
const GAP = 3;

interface Props {
  cell: Cell;
  session: AgendaSession;
  event: EventSummary;
  own: OwnAgenda;
  now: number;
  fontScale: number;
  sponsorName: string | undefined;
  /** Keeps the text of a cell across all rooms in view. */
  indent: number;
  /** The timetable is one stop for the Tab key, and arrow keys move within it. */
  tabStop: boolean;
  takesFocus: boolean;
  onFocus: (id: string) => void;
  onOpen: (id: string) => void;
}

/** A colour at a tenth of its strength on white. It is opaque, so that the hour lines do not run through the text. */
function tint(color: string): string {
  const channel = (at: number): number => Math.round(255 - (255 - parseInt(color.slice(at, at + 2), 16)) * 0.12);
  return `rgb(${channel(1)}, ${channel(3)}, ${channel(5)})`;
}

export function TimetableCell({ cell, session, event, own, now, takesFocus, ...props }: Props): ReactNode {
  const ref = useRef<View>(null);
  useEffect(() => void (takesFocus && ref.current?.focus()), [takesFocus]);

  const { entry, badges } = seatStatus(session, event, own, now);
  const muted = session.isBreak || session.cancelled;
  const held = !muted && Boolean(entry?.booking || entry?.speaking);
  const trackFill = session.track ? tint(cell.slot.color) : colors.mint;
  const time = clockRange(session, event);
  const state = dotted(...badges.map(({ label }) => label), props.sponsorName && `Sponsored by ${props.sponsorName}`);
  const facts = dotted(time, state, cell.spans && session.room, speakerNames(session));
  const lines = Math.max(1, Math.floor((cell.height - GAP - 6) / (LINE * props.fontScale)));
  const titleLines = Math.min(3, Math.max(1, lines - 1));

  return (
    <Touchable
      ref={ref}
      label={dotted(session.title, time, session.room, state)}
      tabIndex={props.tabStop ? 0 : -1}
      onFocus={() => props.onFocus(session.id)}
      onPress={() => props.onOpen(session.id)}
      style={[
        styles.cell,
        {
          left: cell.left + GAP,
          top: cell.top + GAP / 2,
          width: cell.width - 2 * GAP,
          height: cell.height - GAP,
          paddingLeft: space.sm + props.indent,
          borderLeftColor: muted ? colors.fieldEdge : cell.slot.color,
          backgroundColor: held ? colors.teal : muted ? tones.neutral.fill : trackFill,
        },
      ]}
    >
      <Text
        variant="control"
        color={held ? colors.onTeal : colors.text}
        numberOfLines={titleLines}
        style={[styles.line, session.cancelled && styles.struck]}
      >
        {session.title}
      </Text>
      {lines > 1 && (
        <Text
          variant="secondary"
          color={held ? colors.onTealSoft : colors.text}
          numberOfLines={lines - titleLines}
          style={styles.line}
        >
          {facts}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    position: 'absolute',
    overflow: 'hidden',
    borderRadius: radius.sm,
    borderLeftWidth: 4,
    paddingRight: space.sm,
    paddingVertical: 3,
  },
  line: { lineHeight: LINE, flexShrink: 0 },
  struck: { textDecorationLine: 'line-through' },
});
