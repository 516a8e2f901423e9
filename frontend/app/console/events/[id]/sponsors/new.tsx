import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { OrganizersOnly } from '@/components/shell/organizers-only';
import { ScreenFor } from '@/components/shell/screen';
import { SponsorForm } from '@/components/sponsors/sponsor-form';
import { useEvent } from '@/hooks/use-events';

export default function NewSponsorRoute(): ReactNode {
  const event = useEvent(useLocalSearchParams<{ id: string }>().id);
  return (
    <OrganizersOnly>
      <ScreenFor title="New sponsor" query={event}>
        {(data) => <SponsorForm eventId={data.id} />}
      </ScreenFor>
    </OrganizersOnly>
  );
}
