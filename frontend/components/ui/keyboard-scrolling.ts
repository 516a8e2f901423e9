/** Props for a page's scroller, so that a keyboard can scroll it even when it holds no control. A phone needs none. */
export const keyboardScrolling: { tabIndex?: 0 } = {};
