import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { LeadDetail } from '@/components/leads/lead-detail';
import { SponsorTeamScreen } from '@/components/sponsors/sponsor-team-screen';

export default function LeadRoute(): ReactNode {
  const { leadId } = useLocalSearchParams<{ leadId: string }>();
  return (
    <SponsorTeamScreen title="Lead" needs="seeLeads">
      {(page) => <LeadDetail page={page} leadId={leadId} />}
    </SponsorTeamScreen>
  );
}
