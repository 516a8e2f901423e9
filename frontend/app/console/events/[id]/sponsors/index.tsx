import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { OrganizersOnly } from '@/components/shell/organizers-only';
import { ScreenFor } from '@/components/shell/screen';
import { SponsorConsole } from '@/components/sponsors/sponsor-console';
import { useEvent } from '@/hooks/use-events';

export default function SponsorConsoleRoute(): ReactNode {
  const event = useEvent(useLocalSearchParams<{ id: string }>().id);
  return (
    <OrganizersOnly>
      <ScreenFor title="Sponsors" query={event}>
        {(data) => <SponsorConsole event={data} />}
      </ScreenFor>
    </OrganizersOnly>
  );
}
