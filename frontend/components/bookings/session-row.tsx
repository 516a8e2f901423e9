import { links } from '@event-companion/contract/shared/links';
import { type EventZone, timeSpan } from '@event-companion/contract/shared/local-time';
import type { ReactNode } from 'react';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { goTo } from '@/utils/navigate';
import { SeatControl, type SeatSession } from './seat-control';

export function SessionRow({ session, zone }: { session: SeatSession; zone: EventZone }): ReactNode {
  return (
    <Card>
      <Touchable role="link" label={session.title} onPress={() => goTo(links.session(session.id))}>
        <Text variant="strong">{session.title}</Text>
        <Text variant="secondary">
          {timeSpan(session, zone)} · {session.room}
        </Text>
      </Touchable>
      <SeatControl session={session} />
    </Card>
  );
}
