import { dayLabel, type EventZone, localDay } from '@event-companion/contract/shared/local-time';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { usePushPermission } from '@/hooks/use-push-permission';
import { useReminderChoice } from '@/hooks/use-reminders';
import { chooseReminders } from '@/stores/reminders';
import type { Upset } from '@/utils/day-plan';

const MOST_NAMED = 3;

interface Props {
  upsets: Upset[];
  zone: EventZone;
  /** The day on show. Upsets on any other get a button that leads there. */
  day: string;
  onShowDay: (day: string) => void;
}

export function Upsets({ upsets, zone, day, onShowDay }: Props): ReactNode {
  if (upsets.length === 0) return null;
  const lines = upsets.slice(0, MOST_NAMED).map(({ text }) => text);
  if (upsets.length > MOST_NAMED) lines.push(`And ${upsets.length - MOST_NAMED} more.`);
  const otherDays = [...new Set(upsets.map(({ session }) => localDay(session.startsAt, zone)))].filter(
    (other) => other !== day,
  );
  return (
    <Banner title="Your plan has changed" message={lines.join('\n')}>
      {otherDays.length > 0 && (
        <Row wrap>
          {otherDays.map((other) => (
            <Button
              key={other}
              look="secondary"
              label={`Show ${dayLabel(other, 'short')}`}
              onPress={() => onShowDay(other)}
            />
          ))}
        </Row>
      )}
    </Banner>
  );
}

/** Asks for the permission at the moment that there is something to be reminded of. */
export function ReminderOffer(): ReactNode {
  const choice = useReminderChoice();
  const { permission, ask } = usePushPermission();
  if (!choice?.enabled || permission !== 'undetermined') return null;
  return (
    <Banner
      tone="tag"
      icon="alarm-outline"
      title="Be reminded"
      message={`Allow notifications to get the room ${choice.minutesBefore} minutes before each session.`}
    >
      <Row wrap>
        <Button grow look="secondary" label="Allow reminders" onPress={ask} />
        <Button grow look="quiet" label="No reminders" onPress={() => chooseReminders({ enabled: false })} />
      </Row>
    </Banner>
  );
}
