import { fonts } from '@/styles/fonts';
import { radius, space } from '@/styles/tokens';
import { EDGE, LINE, PADDING } from './cell-box-props';
import { LAST_SEEN } from './pane-props';

const { regular, semibold } = fonts;

/**
 * What all cells share, since a browser takes long over styles that are set one by one. A label sticks only once the
 * pane has been scrolled, which saves a layer for each, and its place is `clip` because it would stick to a `hidden` one.
 */
export const TIMETABLE_CSS = `
  .label-place { position: absolute; inset: 0; overflow: clip; }
  .label-place > div {
    display: flex; flex-direction: column; width: 100%; height: 100%;
    margin-right: calc(${LAST_SEEN.width}px - 100%);
  }
  [data-scrolled] .label-place > div { position: sticky; left: var(--side); }
  .timetable-cell .label-place > div { top: var(--head); height: ${LAST_SEEN.height}px; }

  .timetable-cell {
    position: absolute; padding: 0; border: 0; border-left: ${EDGE}px solid; border-radius: ${radius.sm}px;
    font: ${regular.fontWeight} 14px/${LINE}px ${regular.fontFamily}; text-align: start; cursor: pointer;
  }
  .timetable-cell:active { opacity: 0.7; }
  .timetable-cell :is(b, span) {
    display: -webkit-box; -webkit-box-orient: vertical; flex: none; overflow: hidden; overflow-wrap: break-word;
    margin: 0 ${space.sm}px; unicode-bidi: plaintext;
  }
  .timetable-cell .one-line { display: block; white-space: nowrap; text-overflow: ellipsis; }
  .timetable-cell b { margin-top: ${PADDING}px; font-size: 15px; font-weight: ${semibold.fontWeight}; }
`;
