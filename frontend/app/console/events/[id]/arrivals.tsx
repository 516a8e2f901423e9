import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ArrivalsReport } from '@/components/door/arrivals-report';
import { OrganizersOnly } from '@/components/shell/organizers-only';
import { ScreenFor } from '@/components/shell/screen';
import { useEvent } from '@/hooks/use-events';

export default function ArrivalsRoute(): ReactNode {
  const event = useEvent(useLocalSearchParams<{ id: string }>().id);
  return (
    <OrganizersOnly>
      <ScreenFor title="Arrivals" query={event}>
        {(data) => <ArrivalsReport event={data} />}
      </ScreenFor>
    </OrganizersOnly>
  );
}
