import type { ReactNode } from 'react';

export function PushBanner(_props: object): ReactNode {
  return null;
}
