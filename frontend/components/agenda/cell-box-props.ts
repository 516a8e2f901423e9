import type { Box } from '@/utils/timetable-layout';

export const LINE = 19;
/** Above and below the text. */
export const PADDING = 3;
/** The coloured bar down the left. */
export const EDGE = 4;

export interface CellText {
  text: string;
  color: string;
  lines: number;
}

export interface CellBoxProps {
  box: Box;
  /** What a screen reader calls it. */
  label: string;
  title: CellText;
  facts: CellText;
  struck: boolean;
  fill: string;
  edge: string;
  /** The timetable is one stop for the Tab key, and arrow keys move within it. */
  tabStop: boolean;
  takesFocus: boolean;
  onFocus: () => void;
  onPress: () => void;
}
