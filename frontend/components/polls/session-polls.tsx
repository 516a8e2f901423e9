import type { ReactNode } from 'react';

export function SessionPolls(_props: { eventId: string; sessionId: string }): ReactNode {
  return null;
}
