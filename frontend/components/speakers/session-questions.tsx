import type { ReactNode } from 'react';

export function SessionQuestions(_props: { eventId: string; sessionId: string }): ReactNode {
  return null;
}
