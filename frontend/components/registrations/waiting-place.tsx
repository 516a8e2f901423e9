import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { useLeaveWaitlist } from '@/hooks/use-registering';
import { confirm } from '@/stores/confirm';
import { toast } from '@/stores/toast';

const QUESTION = {
  title: 'Leave the waiting list?',
  message: 'If you join again, you start at the back.',
  yes: 'Leave',
  no: 'Keep waiting',
  destructive: true,
};

export function WaitingPlace({ eventId, position }: { eventId: string; position: number }): ReactNode {
  const leave = useLeaveWaitlist(eventId);

  async function ask(): Promise<void> {
    if ((await confirm(QUESTION)) && (await leave.run({ params: { id: eventId } }))) toast('You left the waiting list');
  }

  return (
    <Banner
      icon="hourglass-outline"
      title={`You are number ${position} on the waiting list`}
      message="When your turn comes, you are registered and told."
    >
      <Button look="secondary" label="Leave the waiting list" busy={leave.busy} onPress={ask} />
    </Banner>
  );
}
