import { dayLabel } from '@event-companion/contract/shared/local-time';
import DateTimePicker, { type DateTimePickerEvent } from '@react-native-community/datetimepicker';
import { type ReactNode, useState } from 'react';
import { Platform } from 'react-native';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import type { FieldState } from '@/hooks/use-form';
import { colors } from '@/styles/tokens';
import { FieldFrame, type FieldLabels } from './field-frame';

/** The value is a wall-clock time such as `2027-03-18T10:00`, or empty. The server reads it in the event's zone. */
export type DateTimeFieldProps = FieldLabels & FieldState<string>;

export function DateTimeField({ label, hint, error, value, onChange }: DateTimeFieldProps): ReactNode {
  const [mode, setMode] = useState<'date' | 'time'>();
  // The picker runs in UTC, where every wall-clock time exists, whatever the phone's own zone.
  const shown = value || `${new Date().toISOString().slice(0, 10)}T09:00`;

  function open(next: 'date' | 'time'): void {
    if (!value) onChange(shown);
    setMode(mode === next ? undefined : next);
  }

  function picked(event: DateTimePickerEvent, date?: Date): void {
    // Android's picker is a dialog that has now closed; iOS's stays in the page.
    if (Platform.OS === 'android') setMode(undefined);
    if (event.type === 'set' && date) onChange(date.toISOString().slice(0, 16));
  }

  const [day, time] = value ? [dayLabel(value.slice(0, 10), 'long'), value.slice(11)] : ['Choose a date', 'Time'];
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Row wrap>
        <Button
          grow
          look="secondary"
          icon="calendar-outline"
          label={day}
          spokenLabel={`${day}, ${label} date`}
          onPress={() => open('date')}
        />
        <Button
          look="secondary"
          icon="time-outline"
          label={time}
          spokenLabel={`${time}, ${label} time`}
          onPress={() => open('time')}
        />
      </Row>
      {mode && (
        <DateTimePicker
          mode={mode}
          value={new Date(`${shown}:00Z`)}
          timeZoneName="UTC"
          is24Hour
          display={Platform.OS === 'ios' ? (mode === 'date' ? 'inline' : 'spinner') : 'default'}
          accentColor={colors.teal}
          onChange={picked}
        />
      )}
    </FieldFrame>
  );
}
