import { type ReactNode, useEffect, useRef } from 'react';
import type { CellBoxProps } from './cell-box-props';
import { KeptInView } from './pane';

/** Plain elements. A change of day replaces some forty cells, and React Native Web's own took most of that time. */
export function CellBox({ box, label, title, facts, fill, edge, takesFocus, ...props }: CellBoxProps): ReactNode {
  const button = useRef<HTMLButtonElement>(null);
  useEffect(() => void (takesFocus && button.current?.focus()), [takesFocus]);
  return (
    <button
      ref={button}
      type="button"
      className="timetable-cell"
      aria-label={label}
      tabIndex={props.tabStop ? 0 : -1}
      onFocus={props.onFocus}
      onClick={props.onPress}
      style={{ ...box, borderLeftColor: edge, backgroundColor: fill }}
    >
      <KeptInView {...box}>
        <b style={{ color: title.color, WebkitLineClamp: title.lines }}>
          {props.struck ? <s>{title.text}</s> : title.text}
        </b>
        <span
          className={facts.lines === 1 ? 'one-line' : undefined}
          style={{ color: facts.color, WebkitLineClamp: facts.lines }}
        >
          {facts.text}
        </span>
      </KeptInView>
    </button>
  );
}
