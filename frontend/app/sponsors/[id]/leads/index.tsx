import type { ReactNode } from 'react';
import { LeadWorkspace } from '@/components/leads/lead-workspace';
import { SponsorTeamScreen } from '@/components/sponsors/sponsor-team-screen';

export default function LeadsRoute(): ReactNode {
  return (
    <SponsorTeamScreen title="Leads" needs="seeLeads">
      {(page) => <LeadWorkspace page={page} />}
    </SponsorTeamScreen>
  );
}
