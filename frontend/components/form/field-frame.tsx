import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { colors, radius, space } from '@/styles/tokens';

export interface FieldLabels {
  label: string;
  hint?: string;
  error?: string;
}

export function FieldError({ error }: { error: string | undefined }): ReactNode {
  return error ? (
    <Text role="alert" variant="secondary" color={colors.danger}>
      {error}
    </Text>
  ) : null;
}

/** A field's label above it, and its hint or error below. */
export function FieldFrame({ label, hint, error, children }: FieldLabels & { children: ReactNode }): ReactNode {
  return (
    <Column gap="xs">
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
