import type { keyboardScrolling as native } from './keyboard-scrolling';

export const keyboardScrolling: typeof native = { tabIndex: 0 };
