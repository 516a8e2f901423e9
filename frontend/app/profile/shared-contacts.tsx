import type { ReactNode } from 'react';
import { SharedContacts } from '@/components/leads/shared-contacts';

export default function SharedContactsRoute(): ReactNode {
  return <SharedContacts />;
}
