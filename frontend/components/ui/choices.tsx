import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, layout, radius, space } from '@/styles/tokens';
import { ChipRow } from './chip-row';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

export interface Option<Value extends string> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface ChoiceProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

interface ChipProps {
  label: string;
  icon?: IconName;
  selected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
}

export function Chip({ label, icon, selected, onPress, role = 'checkbox' }: ChipProps): ReactNode {
  const ink = selected ? colors.onTeal : colors.teal;
  return (
    <Touchable
      role={role}
      aria-checked={selected}
      label={label}
      onPress={onPress}
      style={[styles.chip, selected && styles.chipOn]}
    >
      {icon && <Icon name={icon} size={16} color={ink} />}
      <Text variant="control" color={ink} numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}

/** One choice from a row of chips. */
export function Chips<Value extends string>({ label, options, value, onChange }: ChoiceProps<Value>): ReactNode {
  return (
    <ChipRow role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}

/** A few views of one thing: the teal capsule, or with `small` the grey control. */
export function Segmented<Value extends string>({
  label,
  options,
  value,
  onChange,
  small,
}: ChoiceProps<Value> & { small?: boolean }): ReactNode {
  const restingInk = small ? colors.muted : colors.onTeal;
  return (
    <View role="radiogroup" aria-label={label} style={[styles.capsule, small && styles.smallCapsule]}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={selected}
            label={option.label}
            onPress={() => onChange(option.value)}
            style={[styles.segment, small && styles.smallSegment]}
          >
            {selected && <View style={[styles.thumb, small && styles.smallThumb]} />}
            <Text variant={small ? 'caption' : 'control'} color={selected ? colors.teal : restingInk}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    minHeight: layout.touch,
    minWidth: layout.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radius.round,
    borderWidth: 1.5,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  chipOn: { backgroundColor: colors.teal, borderColor: colors.teal },
  capsule: { flexDirection: 'row', alignSelf: 'center', borderRadius: radius.round, backgroundColor: colors.tealTrack },
  smallCapsule: { borderRadius: radius.field, backgroundColor: colors.track },
  segment: { minHeight: layout.touch, justifyContent: 'center', paddingHorizontal: 22, borderRadius: radius.round },
  smallSegment: { paddingHorizontal: space.md },
  thumb: { position: 'absolute', inset: 3, borderRadius: radius.round, backgroundColor: colors.card },
  smallThumb: { borderRadius: radius.sm },
});
