import type { ReactNode, Ref } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { typography } from '@/styles/typography';

interface Props extends TextProps {
  ref?: Ref<NativeText>;
  variant?: keyof typeof typography;
  color?: string;
  centered?: boolean;
}

export function Text({ variant = 'body', color, centered, style, ...props }: Props): ReactNode {
  return (
    <NativeText
      {...props}
      style={[
        styles.text,
        typography[variant],
        color !== undefined && { color },
        centered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}

/** A heading that screen readers can jump to. */
export function Heading({ variant = 'heading', level = 2, ...props }: Props & { level?: 1 | 2 | 3 }): ReactNode {
  return <Text role="heading" aria-level={level} variant={variant} {...props} />;
}

// A phone's defaults. A browser would never break a long word in a row, and would shrink text that a phone does not.
const styles = StyleSheet.create({ text: { minWidth: 0, flexShrink: 0 } });
