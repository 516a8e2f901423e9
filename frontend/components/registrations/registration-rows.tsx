import type { EventSummary, Registration } from '@event-companion/contract';
import type { ReactNode } from 'react';
import { MenuRow } from '@/components/ui/menu';
import { useAddToCalendar } from '@/hooks/use-event-sharing';
import { useCancelRegistration, useReplaceCode } from '@/hooks/use-registering';
import { confirm } from '@/stores/confirm';
import { toast } from '@/stores/toast';
import { takesRegistrations } from '@/utils/event-status';

export function AddToCalendarRow({ event }: { event: EventSummary }): ReactNode {
  const add = useAddToCalendar(event);
  return <MenuRow icon="calendar-outline" title="Add to calendar" busy={add.busy} onPress={add.run} />;
}

export function ReplaceCodeRow({ registration: { id } }: { registration: Registration }): ReactNode {
  const replace = useReplaceCode();

  async function ask(): Promise<void> {
    const sure = await confirm({
      title: 'Make a new code?',
      message: 'The old one stops working, also on screenshots and printed copies. You keep your place and sessions.',
      yes: 'Make a new code',
    });
    if (sure && (await replace.run({ params: { id } }))) toast('You have a new code. The old one is void.');
  }

  return <MenuRow icon="shield-outline" title="My code was exposed" busy={replace.busy} onPress={ask} />;
}

export function canCancel({ status, event }: Registration, now: number): boolean {
  return status === 'registered' && takesRegistrations(event, now);
}

export function CancelRow({ registration }: { registration: Registration }): ReactNode {
  const cancel = useCancelRegistration(registration);

  async function ask(): Promise<void> {
    const sure = await confirm({
      title: 'Cancel your registration?',
      message: `Your place at ${registration.event.title} and the sessions you reserved go to others, and your code stops working. You can register again while there is room.`,
      yes: 'Give up my place',
      no: 'Keep it',
      destructive: true,
    });
    if (sure && (await cancel.run({ params: { id: registration.id } }))) toast('Registration cancelled');
  }

  return (
    <MenuRow destructive icon="close-circle-outline" title="Cancel registration" busy={cancel.busy} onPress={ask} />
  );
}
