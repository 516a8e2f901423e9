import type { ReactNode } from 'react';
import type { Direction } from '@/utils/timetable-layout';

export interface Offset {
  x: number;
  y: number;
}

export interface PaneProps {
  /** The size of the content, without the labels. */
  width: number;
  height: number;
  /** Stays at the top, and moves sideways with the content. */
  head: ReactNode;
  headHeight: number;
  /** Stays at the left, and moves up and down with the content. */
  side: ReactNode;
  sideWidth: number;
  /** How far down it starts. */
  initialY: number;
  onScroll: (offset: Offset) => void;
  /** An arrow key was pressed inside it. */
  onArrow: (direction: Direction) => void;
  children: ReactNode;
}

/** A label is pushed along until only this much of its place is left in view. */
export const LAST_SEEN = { width: 40, height: 24 };

/** The place in the pane that it fills. One in the head has no `top` or `height`. */
export interface KeptInViewProps {
  left: number;
  width: number;
  top?: number;
  height?: number;
  children: ReactNode;
}
