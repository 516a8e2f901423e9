import { Children, Fragment, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radius, space } from '@/styles/tokens';
import { Icon, type IconName } from './icon';
import { Column, Divider } from './layout';
import { Heading, Text } from './text';
import { Touchable } from './touchable';

/** Rows in a white panel, under a capitals label. */
export function MenuGroup({ title, children }: { title?: string; children: ReactNode }): ReactNode {
  const rows = Children.toArray(children);
  if (rows.length === 0) return null;
  return (
    <Column gap="sm">
      {title ? <Heading variant="label">{title}</Heading> : null}
      <View style={styles.group}>
        {rows.map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </View>
    </Column>
  );
}

interface RowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  onPress: () => unknown;
  busy?: boolean;
  destructive?: boolean;
}

export function MenuRow({ icon, title, subtitle, onPress, busy, destructive }: RowProps): ReactNode {
  const ink = destructive ? colors.danger : colors.teal;
  return (
    <Touchable
      label={subtitle ? `${title}, ${subtitle}` : title}
      onPress={() => onPress()}
      disabled={busy}
      style={styles.row}
    >
      <Icon name={icon} size={22} color={ink} />
      <Column gap="none" grow>
        <Text variant="strong" color={ink}>
          {title}
        </Text>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
      </Column>
      {busy ? <ActivityIndicator aria-hidden color={ink} /> : <Icon name="chevron-forward" color={colors.muted} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  group: { backgroundColor: colors.card, borderRadius: radius.card, borderWidth: 1, borderColor: colors.hairline },
  row: {
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
});
