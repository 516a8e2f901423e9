import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { CheckField } from '@/components/form/check-field';
import { PushBanner } from '@/components/notifications/push-banner';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/choices';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useReminderChoice } from '@/hooks/use-reminders';
import { chooseReminders } from '@/stores/reminders';

const LEADS = [5, 10, 15, 30];

const LIMIT =
  Platform.OS === 'web'
    ? 'A browser reminds you only while this page is open. For more than that, use the calendar below.'
    : 'They come offline and with the app closed too. Changes reach them whenever the app is open and online.';

export function ReminderSettings(): ReactNode {
  const choice = useReminderChoice();
  if (!choice) return null;
  return (
    <Card>
      <CheckField
        role="switch"
        label="Remind me before each session"
        hint="On this device, for your seats and your own talks."
        value={choice.enabled}
        onChange={(enabled) => chooseReminders({ enabled })}
      />
      {choice.enabled && (
        <>
          <Row wrap role="radiogroup" aria-label="How long before">
            {LEADS.map((minutesBefore) => (
              <Chip
                key={minutesBefore}
                role="radio"
                label={`${minutesBefore} min`}
                selected={minutesBefore === choice.minutesBefore}
                onPress={() => chooseReminders({ minutesBefore })}
              />
            ))}
          </Row>
          <Text variant="secondary">{LIMIT}</Text>
          <PushBanner />
        </>
      )}
    </Card>
  );
}
