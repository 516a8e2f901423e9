import type { ReactNode } from 'react';
import { OrganizerList } from '@/components/console/organizer-list';
import { OrganizersOnly } from '@/components/shell/organizers-only';

export default function OrganizersRoute(): ReactNode {
  return (
    <OrganizersOnly>
      <OrganizerList />
    </OrganizersOnly>
  );
}
