import type { ReactNode } from 'react';
import { Empty } from '@/components/ui/states';
import { useIsOrganizer } from '@/hooks/use-account';
import { Screen } from './screen';

/** Spares anyone else who follows a console link a form that the server would refuse. */
export function OrganizersOnly({ children }: { children: ReactNode }): ReactNode {
  if (useIsOrganizer()) return children;
  return (
    <Screen title="Console">
      <Empty
        icon="lock-closed-outline"
        title="For organizers only"
        message="Ask an organizer of the chapter if you need this."
      />
    </Screen>
  );
}
