import type { ReactNode } from 'react';
import { Duties } from '@/components/console/duties';
import { OrganizerHome } from '@/components/console/organizer-home';
import { Screen } from '@/components/shell/screen';
import { Empty } from '@/components/ui/states';
import { useMe } from '@/hooks/use-account';

export default function ConsoleRoute(): ReactNode {
  const { role, duties } = useMe();
  const isOrganizer = role === 'organizer';
  return (
    <Screen kind="tab" title="Console" scroll={!isOrganizer}>
      {isOrganizer ? <OrganizerHome /> : <Duties />}
      {!isOrganizer && duties.length === 0 && (
        <Empty
          icon="construct-outline"
          title="Nothing to manage"
          message="Organizers, staff, speakers and sponsors find their tools here."
        />
      )}
    </Screen>
  );
}
