import type { ReactNode } from 'react';
import { SponsorForm } from '@/components/sponsors/sponsor-form';
import { SponsorTeamScreen } from '@/components/sponsors/sponsor-team-screen';

export default function EditSponsorRoute(): ReactNode {
  return (
    <SponsorTeamScreen title="Edit sponsor page" needs="edit">
      {(page) => <SponsorForm page={page} eventId={page.eventId} />}
    </SponsorTeamScreen>
  );
}
