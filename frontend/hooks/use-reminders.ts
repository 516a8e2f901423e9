import type { PersonalAgenda } from '@event-companion/contract';
import { links } from '@event-companion/contract/shared/links';
import { clockTime } from '@event-companion/contract/shared/local-time';
import { useEffect } from 'react';
import { onFrontChange } from '@/services/app-state';
import { type Reminder, setReminders } from '@/services/reminders';
import { useAccount } from '@/stores/account';
import { type ReminderChoice, restoreReminderChoice, useReminderStore } from '@/stores/reminders';
import { indexOwnAgenda } from '@/utils/own-agenda';
import { useMyAgendas } from './use-bookings';
import { raise } from './use-push-delivery';
import { usePushPermission } from './use-push-permission';

export function useReminderChoice(): ReminderChoice | undefined {
  useEffect(() => void restoreReminderChoice(), []);
  return useReminderStore(({ choice }) => choice);
}

/** The text gives the clock time, since Android may show it late, and warns that it was written beforehand. */
function remindersOf(agendas: PersonalAgenda[], minutesBefore: number, now: number): Reminder[] {
  const zones = new Map(agendas.map(({ event }) => [event.id, event]));
  return indexOwnAgenda(agendas)
    .commitments.flatMap(({ session, booking, speaking }) => {
      const [start, zone] = [Date.parse(session.startsAt), zones.get(session.eventId)];
      if (!zone || start <= now || booking?.status === 'attended') return [];
      const when = `${speaking ? 'You speak' : 'Starts'} at ${clockTime(start, zone)} in ${session.room}.`;
      return {
        id: session.id,
        title: session.title,
        body: `${when} Tap to check for changes.`,
        target: links.session(session.id),
        at: start - minutesBefore * 60_000,
        until: start,
      };
    })
    .sort((a, b) => a.at - b.at);
}

/** Keeps the device's reminders in step with the personal agenda, the person's choice and the permission. */
export function useReminderDelivery(): void {
  const agendas = useMyAgendas().data;
  const choice = useReminderChoice();
  const { permission } = usePushPermission();

  useEffect(() => {
    function update(): void {
      if (!choice || !useAccount.getState().user) return;
      const reminders = choice.enabled ? agendas && remindersOf(agendas, choice.minutesBefore, Date.now()) : [];
      // What fails is tried again at the next change, or when the app next comes to the front.
      if (reminders) setReminders(reminders, raise).catch(() => undefined);
    }
    update();
    return onFrontChange((inFront) => inFront && update());
  }, [agendas, choice, permission]);
}
