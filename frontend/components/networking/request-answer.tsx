import type { Connection } from '@event-companion/contract';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { useAnswerRequest } from '@/hooks/use-networking';

export function RequestAnswer({ connection: { id, eventId, person } }: { connection: Connection }): ReactNode {
  const { run, busy } = useAnswerRequest(eventId);
  return (
    <Row wrap>
      <Button
        grow
        look="secondary"
        label="Decline"
        spokenLabel={`Decline ${person.name}`}
        disabled={busy}
        onPress={() => run({ params: { id }, body: { status: 'declined' } })}
      />
      <Button
        grow
        label="Accept"
        spokenLabel={`Accept ${person.name}`}
        disabled={busy}
        onPress={() => run({ params: { id }, body: { status: 'accepted' } })}
      />
    </Row>
  );
}
