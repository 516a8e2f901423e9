import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { SpeakerList } from '@/components/speakers/speaker-list';

export default function SpeakersRoute(): ReactNode {
  return <SpeakerList eventId={useLocalSearchParams<{ id: string }>().id} />;
}
