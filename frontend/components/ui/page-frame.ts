import { createContext } from 'react';
import type { ViewStyle } from 'react-native';

/** How a screen's scrolling content is padded: its column, its gutters and the room for the tab bar. */
export const PageFrame = createContext<ViewStyle>({});
