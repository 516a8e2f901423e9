import { dayLabel } from '@event-companion/contract/shared/local-time';
import DateTimePicker, {
  DateTimePickerAndroid,
  type DateTimePickerEvent,
} from '@react-native-community/datetimepicker';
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

  function picked(event: DateTimePickerEvent, date?: Date): void {
    if (event.type === 'set' && date) onChange(date.toISOString().slice(0, 16));
  }

  const picker = { value: new Date(`${shown}:00Z`), timeZoneName: 'UTC', onChange: picked };

  function open(next: 'date' | 'time'): void {
    // As a component, Android's dialog would start over whenever the form is drawn again.
    if (Platform.OS === 'android') return DateTimePickerAndroid.open({ ...picker, mode: next, is24Hour: true });
    // iOS's picker stays in the page, and reports nothing if what it starts on is kept.
    if (!value) onChange(shown);
    setMode(mode === next ? undefined : next);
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
          {...picker}
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          accentColor={colors.teal}
        />
      )}
    </FieldFrame>
  );
}
