import type { ReactNode } from 'react';

export function NextSession(_props: { eventId: string }): ReactNode {
  return null;
}
