import type { EventSummary } from '@event-companion/contract';
import { clockRange } from '@event-companion/contract/shared/local-time';
import { memo, type ReactNode } from 'react';
import { speakerNames } from '@/components/bookings/session-row';
import type { AgendaSession } from '@/hooks/use-sessions';
import { colors, tones } from '@/styles/tokens';
import { dotted } from '@/utils/format';
import type { OwnAgenda } from '@/utils/own-agenda';
import { seatStatus } from '@/utils/seat-status';
import { type Cell, CELL_GAP } from '@/utils/timetable-layout';
import { CellBox } from './cell-box';
import { type CellBoxProps, LINE, PADDING } from './cell-box-props';

interface Props extends Pick<CellBoxProps, 'tabStop' | 'takesFocus'> {
  cell: Cell;
  session: AgendaSession;
  event: EventSummary;
  own: OwnAgenda;
  now: number;
  fontScale: number;
  sponsorName: string | undefined;
  onFocus: (id: string) => void;
  onOpen: (id: string) => void;
}

/** A colour at a tenth of its strength on white. It is opaque, so that the hour lines do not run through the text. */
function tint(color: string): string {
  const channel = (at: number): number => Math.round(255 - (255 - parseInt(color.slice(at, at + 2), 16)) * 0.12);
  return `rgb(${channel(1)}, ${channel(3)}, ${channel(5)})`;
}

/** Scrolling draws the grid again and again, and leaves the cells that stay as they are. */
export const TimetableCell = memo(function TimetableCell({
  cell,
  session,
  event,
  own,
  now,
  ...props
}: Props): ReactNode {
  const { entry, badges } = seatStatus(session, event, own, now);
  const muted = session.isBreak || session.cancelled;
  const held = !muted && Boolean(entry?.booking || entry?.speaking);
  const trackFill = session.track ? tint(cell.slot.color) : colors.mint;
  const time = clockRange(session, event);
  const state = dotted(...badges.map(({ label }) => label), props.sponsorName && `Sponsored by ${props.sponsorName}`);
  const facts = dotted(time, state, cell.spans && session.room, speakerNames(session));
  const box = {
    left: cell.left + CELL_GAP,
    top: cell.top + CELL_GAP / 2,
    width: cell.width - 2 * CELL_GAP,
    height: cell.height - CELL_GAP,
  };
  const lines = Math.max(2, Math.floor((box.height - 2 * PADDING) / (LINE * props.fontScale)));
  const titleLines = Math.min(3, lines - 1);

  return (
    <CellBox
      box={box}
      label={dotted(session.title, time, session.room, state)}
      title={{ text: session.title, color: held ? colors.onTeal : colors.text, lines: titleLines }}
      facts={{ text: facts, color: held ? colors.onTealSoft : colors.text, lines: lines - titleLines }}
      struck={session.cancelled}
      fill={held ? colors.teal : muted ? tones.neutral.fill : trackFill}
      edge={muted ? colors.fieldEdge : cell.slot.color}
      tabStop={props.tabStop}
      takesFocus={props.takesFocus}
      onFocus={() => props.onFocus(session.id)}
      onPress={() => props.onOpen(session.id)}
    />
  );
});
