import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { radius, space } from '@/styles/tokens';
import { type CellBoxProps, EDGE, LINE, PADDING } from './cell-box-props';
import { KeptInView } from './pane';

export function CellBox({ box, label, title, facts, struck, fill, edge, onPress }: CellBoxProps): ReactNode {
  return (
    <Touchable
      label={label}
      onPress={onPress}
      style={[styles.cell, box, { borderLeftColor: edge, backgroundColor: fill }]}
    >
      <KeptInView {...box}>
        <Text
          variant="control"
          color={title.color}
          numberOfLines={title.lines}
          style={[styles.line, styles.title, struck && styles.struck]}
        >
          {title.text}
        </Text>
        <Text variant="secondary" color={facts.color} numberOfLines={facts.lines} style={styles.line}>
          {facts.text}
        </Text>
      </KeptInView>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { position: 'absolute', borderRadius: radius.sm, borderLeftWidth: EDGE },
  line: { lineHeight: LINE, marginHorizontal: space.sm },
  title: { marginTop: PADDING },
  struck: { textDecorationLine: 'line-through' },
});
