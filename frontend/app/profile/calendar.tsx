import type { ReactNode } from 'react';
import { CalendarSettings } from '@/components/my-agenda/calendar-settings';
import { ReminderSettings } from '@/components/my-agenda/reminder-settings';
import { Screen } from '@/components/shell/screen';
import { Heading } from '@/components/ui/text';

export default function CalendarRoute(): ReactNode {
  return (
    <Screen title="Reminders and calendar" column="form">
      <Heading variant="label">Reminders</Heading>
      <ReminderSettings />
      <Heading variant="label">In your own calendar</Heading>
      <CalendarSettings />
    </Screen>
  );
}
