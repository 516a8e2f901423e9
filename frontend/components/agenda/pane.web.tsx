import {
  type CSSProperties,
  type FocusEvent,
  type KeyboardEvent,
  type ReactNode,
  type UIEvent,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { colors } from '@/styles/tokens';
import type { Direction } from '@/utils/timetable-layout';
import type { KeptInViewProps, PaneProps } from './pane-props';
import { TIMETABLE_CSS } from './timetable-css.web';

const ARROWS: Record<string, Direction> = { ArrowUp: 'up', ArrowDown: 'down', ArrowLeft: 'left', ArrowRight: 'right' };

/** Focus alone leaves a cell that is partly in view where it is. One that is clicked must not move under the pointer. */
function reveal({ target, currentTarget }: FocusEvent): void {
  if (target !== currentTarget && target.matches(':focus-visible'))
    target.scrollIntoView({ block: 'nearest', inline: 'nearest' });
}

/** Scrolls both ways under fixed labels. The browser holds them in place itself, so they never lag. */
export function Pane({ width, height, head, headHeight, side, sideWidth, onScroll, ...props }: PaneProps): ReactNode {
  const scroller = useRef<HTMLDivElement>(null);
  const [startY] = useState(props.initialY);
  useLayoutEffect(() => void (startY > 0 && scroller.current?.scrollTo(0, startY)), [startY]);

  function scrolled({ currentTarget }: UIEvent): void {
    currentTarget.toggleAttribute('data-scrolled', true);
    onScroll({ x: currentTarget.scrollLeft, y: currentTarget.scrollTop });
  }

  function keyDown(press: KeyboardEvent): void {
    const direction = ARROWS[press.key];
    if (!direction || press.altKey || press.metaKey) return;
    press.preventDefault();
    props.onArrow(direction);
  }

  return (
    <div
      ref={scroller}
      data-testid="timetable"
      onScroll={scrolled}
      onKeyDown={keyDown}
      onFocus={reveal}
      style={
        {
          flex: 1,
          minHeight: 0,
          overflow: 'auto',
          display: 'grid',
          gridTemplate: `${headHeight}px ${height}px / ${sideWidth}px minmax(${width}px, 1fr)`,
          scrollPadding: `${headHeight}px 0 0 ${sideWidth}px`,
          '--head': `${headHeight}px`,
          '--side': `${sideWidth}px`,
        } as CSSProperties
      }
    >
      <style href="timetable" precedence="default">
        {TIMETABLE_CSS}
      </style>
      <div style={{ position: 'sticky', top: 0, left: 0, zIndex: 3, background: colors.teal }} />
      <div style={{ position: 'sticky', top: 0, zIndex: 2, background: colors.teal }}>{head}</div>
      <div style={{ position: 'sticky', left: 0, zIndex: 1, background: colors.card }}>{side}</div>
      <div style={{ position: 'relative', zIndex: 0 }}>{props.children}</div>
    </div>
  );
}

/** Keeps the start of a label in view while its place is partly scrolled out. */
export function KeptInView({ children }: KeptInViewProps): ReactNode {
  return (
    <div className="label-place">
      <div>{children}</div>
    </div>
  );
}
