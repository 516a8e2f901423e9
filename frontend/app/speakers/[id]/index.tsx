import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ScreenFor } from '@/components/shell/screen';
import { SpeakerPage } from '@/components/speakers/speaker-page';
import { useSpeaker } from '@/hooks/use-speakers';

export default function SpeakerRoute(): ReactNode {
  const speaker = useSpeaker(useLocalSearchParams<{ id: string }>().id);
  return (
    <ScreenFor title="Speaker" query={speaker}>
      {(data) => <SpeakerPage speaker={data} />}
    </ScreenFor>
  );
}
