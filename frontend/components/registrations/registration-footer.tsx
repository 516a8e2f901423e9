import type { Event } from '@event-companion/contract';
import { links } from '@event-companion/contract/shared/links';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useNow } from '@/hooks/use-now';
import { useMyRegistration } from '@/hooks/use-registrations';
import { takesRegistrations } from '@/utils/event-status';
import { goTo } from '@/utils/navigate';

export function RegistrationFooter({ event }: { event: Event }): ReactNode {
  const registration = useMyRegistration(event.id);
  const now = useNow();
  if (registration)
    return <Button large icon="qr-code" label="My credential" onPress={() => goTo(links.credential(event.id))} />;
  if (takesRegistrations(event, now))
    return <Button large label="Register" onPress={() => goTo(links.register(event.id))} />;
  return (
    <Text variant="secondary" centered>
      Registration is not open.
    </Text>
  );
}
