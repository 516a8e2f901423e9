import type { TextStyle } from 'react-native';

const fontFamily = 'Jost, system-ui, sans-serif';

export const fonts: Record<'regular' | 'semibold' | 'bold', TextStyle> = {
  regular: { fontFamily, fontWeight: '400' },
  semibold: { fontFamily, fontWeight: '600' },
  bold: { fontFamily, fontWeight: '700' },
};
