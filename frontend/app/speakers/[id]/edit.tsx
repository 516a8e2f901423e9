import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { OrganizersOnly } from '@/components/shell/organizers-only';
import { ScreenFor } from '@/components/shell/screen';
import { SpeakerForm } from '@/components/speakers/speaker-form';
import { useSpeaker } from '@/hooks/use-speakers';

export default function EditSpeakerRoute(): ReactNode {
  const speaker = useSpeaker(useLocalSearchParams<{ id: string }>().id);
  return (
    <ScreenFor title="Edit speaker" query={speaker}>
      {(data) => {
        const form = <SpeakerForm eventId={data.eventId} speaker={data} />;
        return data.canEdit ? form : <OrganizersOnly>{form}</OrganizersOnly>;
      }}
    </ScreenFor>
  );
}
