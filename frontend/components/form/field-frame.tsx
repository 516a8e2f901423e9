import type { ReactNode } from 'react';
import { type Text as NativeText, StyleSheet } from 'react-native';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { colors, radius, space } from '@/styles/tokens';
import { useWrongField, type WrongField } from './wrong-fields';

export interface FieldLabels {
  label: string;
  hint?: string;
  error?: string;
}

export function FieldError({ error }: { error: string | undefined }): ReactNode {
  // Where no frame is around it, the message itself is what the form leads to.
  const view = useWrongField<NativeText>(error);
  return error ? (
    <Text ref={view} role="alert" variant="secondary" color={colors.danger}>
      {error}
    </Text>
  ) : null;
}

type FrameProps = FieldLabels & Pick<WrongField, 'input'> & { children: ReactNode };

/** A field's label above it, and its hint or error below. */
export function FieldFrame({ label, hint, error, input, children }: FrameProps): ReactNode {
  const view = useWrongField(error, input);
  return (
    <Column ref={view} gap="xs">
      <Text variant="control">{label}</Text>
      {children}
      {hint && !error ? <Text variant="secondary">{hint}</Text> : null}
      <FieldError error={error} />
    </Column>
  );
}

export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    borderRadius: radius.field,
    borderWidth: 1.5,
    borderColor: colors.fieldEdge,
    backgroundColor: colors.card,
  },
  wrong: { borderColor: colors.danger },
  // Safari zooms into a field whose text is under 16.
  text: { fontSize: 16 },
  opener: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.sm },
});
