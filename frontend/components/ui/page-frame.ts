import { createContext, type RefObject } from 'react';
import type { View, ViewStyle } from 'react-native';

/** How a screen's scrolling content is padded: its column, its gutters and the room for the tab bar. */
export const PageFrame = createContext<ViewStyle>({});

/** The part of a screen that its content scrolls through, and how much of its foot the tab bar hides. */
export const PageViewport = createContext<{ view: RefObject<View | null>; hiddenBelow: number } | undefined>(undefined);
