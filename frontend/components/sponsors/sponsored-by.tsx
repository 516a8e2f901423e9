import type { ReactNode } from 'react';

export function SponsoredBy(_props: { eventId: string; sponsorId: string }): ReactNode {
  return null;
}
