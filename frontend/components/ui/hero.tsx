import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, space } from '@/styles/tokens';
import { Column } from './layout';
import { Heading, Text } from './text';

/** The teal card at the head of a console page. */
export function Hero({
  lead,
  title,
  message,
  children,
}: {
  lead: string;
  title: string;
  message?: string;
  children?: ReactNode;
}): ReactNode {
  return (
    <Column gap="xs" style={styles.hero}>
      <Text variant="label" color={colors.onTealLead}>
        {lead}
      </Text>
      <Heading variant="title" color={colors.onTeal}>
        {title}
      </Heading>
      {message ? <Text color={colors.onTealSoft}>{message}</Text> : null}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  hero: { backgroundColor: colors.teal, borderRadius: radius.sheet, paddingHorizontal: 18, paddingVertical: space.lg },
});
