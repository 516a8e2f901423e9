import type { ReactNode } from 'react';
import { LeadScanner } from '@/components/leads/lead-scanner';
import { SponsorTeamScreen } from '@/components/sponsors/sponsor-team-screen';

export default function LeadScanRoute(): ReactNode {
  return (
    <SponsorTeamScreen title="Scan a credential" needs="seeLeads">
      {(page) => <LeadScanner page={page} />}
    </SponsorTeamScreen>
  );
}
