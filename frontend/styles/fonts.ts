import type { TextStyle } from 'react-native';

export const fonts: Record<'regular' | 'semibold' | 'bold', TextStyle> = {
  regular: { fontFamily: 'Jost_400Regular' },
  semibold: { fontFamily: 'Jost_600SemiBold' },
  bold: { fontFamily: 'Jost_700Bold' },
};
