import { type ReactNode, useState } from 'react';
import { useSignal } from '@/hooks/use-live';
import { ShareSheet } from './share-sheet';

/** Puts a representative's request to the person at once, over the credential that they are holding out. */
export function ShareRequest(): ReactNode {
  const [asking, setAsking] = useState<{ id: string; name: string }[]>([]);
  // A second request waits its turn, so that a tap meant for one sponsor never answers another.
  useSignal('lead:asked', ({ sponsorId, sponsorName }) =>
    setAsking((queue) => [...queue, { id: sponsorId, name: sponsorName }]),
  );
  const [sponsor] = asking;
  return (
    sponsor && (
      <ShareSheet
        key={sponsor.id}
        sponsor={sponsor}
        state="asked"
        onClose={() => setAsking((queue) => queue.filter(({ id }) => id !== sponsor.id))}
      />
    )
  );
}
