import type { ReactNode } from 'react';

export function SessionRating(_props: { eventId: string; sessionId: string; endsAt: string }): ReactNode {
  return null;
}
