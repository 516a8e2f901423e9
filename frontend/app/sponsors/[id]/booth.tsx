import type { ReactNode } from 'react';
import { BoothCode } from '@/components/leads/booth-code';
import { SponsorTeamScreen } from '@/components/sponsors/sponsor-team-screen';

export default function BoothCodeRoute(): ReactNode {
  return (
    <SponsorTeamScreen title="Booth code" needs="edit">
      {(page) => <BoothCode page={page} />}
    </SponsorTeamScreen>
  );
}
