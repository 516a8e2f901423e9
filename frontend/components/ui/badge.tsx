import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, type Tone, tones } from '@/styles/tokens';
import { Icon, type IconName } from './icon';
import { Text } from './text';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'tag', icon }: BadgeProps): ReactNode {
  const { text, fill, edge } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: fill, borderColor: edge }]}>
      {icon && <Icon name={icon} size={14} color={text} />}
      <Text variant="caption" color={text} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radius.round,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
