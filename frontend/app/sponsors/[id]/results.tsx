import type { ReactNode } from 'react';
import { SponsorResultsScreen } from '@/components/sponsors/sponsor-results';
import { SponsorTeamScreen } from '@/components/sponsors/sponsor-team-screen';

export default function SponsorResultsRoute(): ReactNode {
  return (
    <SponsorTeamScreen title="Results" needs="edit">
      {(page) => <SponsorResultsScreen page={page} />}
    </SponsorTeamScreen>
  );
}
