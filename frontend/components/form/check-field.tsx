import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { FieldState } from '@/hooks/use-form';
import { colors, layout, radius, space } from '@/styles/tokens';
import { FieldError, type FieldLabels } from './field-frame';
import { useWrongField } from './wrong-fields';

/** A tick box, or with `role="switch"` a setting that is on or off. The whole row is the target. */
export function CheckField({
  label,
  hint,
  error,
  value,
  onChange,
  role = 'checkbox',
}: FieldLabels & FieldState<boolean> & { role?: 'checkbox' | 'switch' }): ReactNode {
  const view = useWrongField(error);
  return (
    <Column ref={view} gap="xs">
      <Touchable role={role} aria-checked={value} label={label} onPress={() => onChange(!value)} style={styles.row}>
        {role === 'checkbox' && (
          <Icon name={value ? 'checkbox' : 'square-outline'} size={28} color={error ? colors.danger : colors.teal} />
        )}
        <Column gap="none" grow>
          <Text variant={role === 'switch' ? 'control' : 'body'}>{label}</Text>
          {hint ? <Text variant="secondary">{hint}</Text> : null}
        </Column>
        {role === 'switch' && (
          <View style={[styles.track, value && styles.trackOn]}>
            <View style={styles.thumb}>{value && <Icon name="checkmark" size={16} />}</View>
          </View>
        )}
      </Touchable>
      <FieldError error={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: layout.touch, flexDirection: 'row', alignItems: 'center', gap: space.md },
  track: { width: 52, padding: 3, borderRadius: radius.round, backgroundColor: colors.fieldEdge },
  trackOn: { backgroundColor: colors.teal, alignItems: 'flex-end' },
  thumb: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
});
