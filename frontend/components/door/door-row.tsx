import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { colors, space } from '@/styles/tokens';
import { dotted } from '@/utils/format';

interface Props {
  title: string;
  /** Joined into one line, without the empty ones. */
  facts: (string | null | undefined | false)[];
  children?: ReactNode;
}

/** A person or a scan in one of the door's lists, with its state or its button at the right. */
export function DoorRow({ title, facts, children }: Props): ReactNode {
  return (
    <Row wrap role="group" aria-label={title} style={styles.row}>
      <Column gap="none" style={styles.text}>
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="secondary">{dotted(...facts)}</Text>
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 58, paddingVertical: space.sm, borderBottomWidth: 1, borderBottomColor: colors.hairline },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
});
