import type { CSSProperties, ReactNode } from 'react';
import { fonts } from '@/styles/fonts';
import { colors, radius } from '@/styles/tokens';
import type { DateTimeFieldProps } from './date-time-field';
import { FieldFrame } from './field-frame';

const box: CSSProperties = {
  boxSizing: 'border-box',
  width: '100%',
  minHeight: 48,
  padding: '0 14px',
  borderRadius: radius.field,
  background: colors.card,
  color: colors.text,
  fontFamily: fonts.regular.fontFamily,
  fontSize: 16,
};

/** With large text the time goes under the date. It would otherwise be cut off. */
const WRAPS = '::-webkit-datetime-edit, ::-webkit-datetime-edit-fields-wrapper { white-space: pre-wrap; }';

export function DateTimeField({ label, hint, error, value, onChange }: DateTimeFieldProps): ReactNode {
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <style href="date-time-field" precedence="default">
        {WRAPS}
      </style>
      <input
        type="datetime-local"
        aria-label={label}
        aria-invalid={Boolean(error)}
        max="2199-12-31T23:59"
        value={value}
        onChange={(event) => onChange(event.target.value)}
        style={{ ...box, border: `1.5px solid ${error ? colors.danger : colors.fieldEdge}` }}
      />
    </FieldFrame>
  );
}
