import type { ReactNode } from 'react';
import { EventForm } from '@/components/events/event-form';
import { OrganizersOnly } from '@/components/shell/organizers-only';

export default function NewEventRoute(): ReactNode {
  return (
    <OrganizersOnly>
      <EventForm />
    </OrganizersOnly>
  );
}
