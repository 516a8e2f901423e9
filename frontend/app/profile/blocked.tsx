import type { ReactNode } from 'react';
import { BlockedPeople } from '@/components/networking/blocked-people';

export default function BlockedRoute(): ReactNode {
  return <BlockedPeople />;
}
