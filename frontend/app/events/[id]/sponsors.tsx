import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { SponsorWall } from '@/components/sponsors/sponsor-wall';

export default function SponsorsRoute(): ReactNode {
  return <SponsorWall eventId={useLocalSearchParams<{ id: string }>().id} />;
}
