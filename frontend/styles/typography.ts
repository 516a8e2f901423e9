import { StyleSheet } from 'react-native';
import { fonts } from './fonts';
import { colors } from './tokens';

export const typography = StyleSheet.create({
  display: { ...fonts.bold, fontSize: 30, lineHeight: 36, color: colors.teal },
  title: { ...fonts.bold, fontSize: 24, lineHeight: 30, color: colors.teal },
  heading: { ...fonts.semibold, fontSize: 18, lineHeight: 24, color: colors.teal },
  // A name in a right-to-left script lines up with the line under it.
  strong: { ...fonts.semibold, fontSize: 16, lineHeight: 22, color: colors.text, textAlign: 'left' },
  body: { ...fonts.regular, fontSize: 15, lineHeight: 22, color: colors.text },
  secondary: { ...fonts.regular, fontSize: 14, lineHeight: 20, color: colors.muted },
  control: { ...fonts.semibold, fontSize: 15, lineHeight: 20, color: colors.teal },
  caption: { ...fonts.semibold, fontSize: 12, lineHeight: 16, color: colors.teal },
  label: {
    ...fonts.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
    color: colors.muted,
  },
});
