import { clockTime, type EventZone, offsetAt } from '@event-companion/contract/shared/local-time';
import { layout } from '@/styles/tokens';
import { groupInOrder, inNameOrder, type Slot } from './programme-index';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const MIN_COLUMN = 200;
/** Left free between one cell and the next. */
export const CELL_GAP = 3;
const MIN_CELL = layout.touch + CELL_GAP;
/** Two lines of title over the time. */
const FULL_CELL = 68;

export interface Box {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface Cell extends Box {
  slot: Slot;
  /** A break with nothing beside it, drawn across every room. */
  spans: boolean;
}

export interface TimetableLayout {
  width: number;
  height: number;
  rooms: { name: string; left: number; width: number }[];
  marks: { label: string; top: number }[];
  /** In order of time. */
  cells: Cell[];
  topOf: (time: number) => number;
}

/** Pixels a minute: enough for nine sessions in ten to show their title and time. */
function scaleFor(slots: Slot[]): number {
  const minutes = slots.map(({ start, end }) => (end - start) / MINUTE).sort((a, b) => a - b);
  const short = minutes[Math.floor(minutes.length / 10)] ?? 60;
  return Math.min(6, Math.max(2, FULL_CELL / short));
}

/** The time axis. It is even, but stretched where a session would be too small to tap, so the rest stays compact. */
function axisFor(slots: Slot[], from: number, scale: number, least: number): (time: number) => number {
  const stretches: { start: number; end: number; pixels: number }[] = [];
  const evenly = (elapsed: number): number => (elapsed / MINUTE) * scale;
  const topOf = (time: number): number =>
    stretches.reduce(
      (top, { start, end, pixels }) => top + pixels * Math.min(1, Math.max(0, (time - start) / (end - start))),
      evenly(time - from),
    );
  const tooShort = slots.filter(({ start, end }) => start < end && evenly(end - start) < least);
  for (const { start, end } of tooShort.sort((a, b) => a.end - a.start - (b.end - b.start))) {
    const pixels = least - (topOf(end) - topOf(start));
    if (pixels > 0.01) stretches.push({ start, end, pixels });
  }
  return topOf;
}

/** By name, but the room that opens the day leads. It is usually the main hall, and must not start out of view. */
function roomOrder(slots: Slot[]): string[] {
  const roomsOf = (some: Slot[]): string[] => inNameOrder(some.map(({ session }) => session.room));
  const talks = slots.filter(({ session }) => !session.isBreak);
  const opening = roomsOf(talks.filter(({ start }) => start === talks[0]?.start));
  return [...new Set([...opening.slice(0, 1), ...roomsOf(slots)])];
}

/** Sets a room's overlapping cells side by side. Each run of overlaps shares the column among its own lanes. */
function shareColumn(cells: Cell[]): void {
  let run: { cell: Cell; lane: number }[] = [];
  let laneEnds: number[] = [];
  function closeRun(): void {
    for (const { cell, lane } of run) {
      cell.width /= laneEnds.length;
      cell.left += lane * cell.width;
    }
    [run, laneEnds] = [[], []];
  }
  for (const cell of cells) {
    const isFree = (end: number): boolean => end <= cell.top + 0.5;
    if (laneEnds.every(isFree)) closeRun();
    const free = laneEnds.findIndex(isFree);
    const lane = free < 0 ? laneEnds.length : free;
    laneEnds[lane] = cell.top + cell.height;
    run.push({ cell, lane });
  }
  closeRun();
}

/** Places one day's sessions, earliest first. The axis is elapsed time, so lengths stay true across a clock change. */
export function layOutTimetable(slots: Slot[], zone: EventZone, viewWidth: number, fontScale = 1): TimetableLayout {
  const first = slots[0]?.start ?? 0;
  const from = first - ((first + offsetAt(first, zone) * MINUTE) % HOUR);
  // An exhibition that runs for days is cut off, or the day would be mostly empty.
  const until = Math.min(Math.max(...slots.map(({ end }) => end)), (slots.at(-1)?.start ?? 0) + 12 * HOUR);
  const hours = Math.ceil((until - from) / HOUR);
  const scale = scaleFor(slots) * fontScale;
  const topOf = axisFor(slots, from, scale, MIN_CELL * fontScale);

  const isAlone = (slot: Slot): boolean =>
    !slots.some((other) => other !== slot && other.start < slot.end && slot.start < other.end);
  const spanning = new Set(slots.filter((slot) => slot.session.isBreak && isAlone(slot)));
  const names = roomOrder(slots.filter((slot) => !spanning.has(slot)));
  const column = Math.max(MIN_COLUMN * fontScale, viewWidth / Math.max(1, names.length));
  const width = Math.max(viewWidth, column * names.length);

  const cells = slots.map((slot): Cell => {
    const spans = spanning.has(slot);
    const top = topOf(slot.start);
    return {
      slot,
      spans,
      top,
      height: Math.max(MIN_CELL * fontScale, topOf(Math.min(slot.end, until)) - top),
      left: spans ? 0 : names.indexOf(slot.session.room) * column,
      width: spans ? width : column,
    };
  });
  const inRooms = cells.filter(({ spans }) => !spans);
  for (const room of groupInOrder(inRooms, ({ left }) => left).values()) shareColumn(room);

  const step = scale >= 4 ? HOUR / 2 : HOUR;
  const marks = Array.from({ length: (hours * HOUR) / step }, (_, index) => from + index * step);
  return {
    width,
    height: Math.max(topOf(from + hours * HOUR), ...cells.map(({ top, height }) => top + height)),
    rooms: names.map((name, index) => ({ name, left: index * column, width: column })),
    marks: marks.map((time) => ({ label: clockTime(time, zone), top: topOf(time) })),
    cells,
    topOf,
  };
}

const gap = (start: number, length: number, otherStart: number, otherLength: number): number =>
  Math.max(start - otherStart - otherLength, otherStart - start - length);

export function intersects(a: Box, b: Box): boolean {
  return gap(a.left, a.width, b.left, b.width) < 0 && gap(a.top, a.height, b.top, b.height) < 0;
}

export type Direction = 'up' | 'down' | 'left' | 'right';

/** Where an arrow key leads: up and down stay in the room, left and right go to the nearest time in the next one. */
export function neighbour(cells: Cell[], from: Cell, direction: Direction): Cell | undefined {
  const across = (cell: Cell): number => gap(cell.left, cell.width, from.left, from.width);
  const apart = (cell: Cell): number => Math.abs(cell.top - from.top);
  const inLine = (cell: Cell): boolean => across(cell) < -0.5;
  const leadsTo = {
    up: (cell: Cell) => inLine(cell) && cell.top < from.top,
    down: (cell: Cell) => inLine(cell) && cell.top > from.top,
    left: (cell: Cell) => !inLine(cell) && cell.left < from.left,
    right: (cell: Cell) => !inLine(cell) && cell.left > from.left,
  }[direction];
  // Another lane of the next room is nearer than any time in the room beyond it.
  const roomsAway = (cell: Cell): number => Math.floor((Math.max(0, across(cell)) + 0.5) / MIN_COLUMN);
  return cells.filter(leadsTo).sort((a, b) => roomsAway(a) - roomsAway(b) || apart(a) - apart(b))[0];
}
