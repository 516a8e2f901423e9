import type { ReactNode } from 'react';
import { ConnectionList } from '@/components/networking/connection-list';

export default function ConnectionsRoute(): ReactNode {
  return <ConnectionList />;
}
