import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ScreenFor } from '@/components/shell/screen';
import { SponsorDetail } from '@/components/sponsors/sponsor-detail';
import { useSponsor } from '@/hooks/use-sponsors';

export default function SponsorRoute(): ReactNode {
  const { id, code } = useLocalSearchParams<{ id: string; code?: string }>();
  return (
    <ScreenFor title="Sponsor" query={useSponsor(id)}>
      {(page) => <SponsorDetail page={page} boothCode={code} />}
    </ScreenFor>
  );
}
