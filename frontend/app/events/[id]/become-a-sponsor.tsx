import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { BecomeASponsor } from '@/components/enquiries/become-a-sponsor';
import { ScreenFor } from '@/components/shell/screen';
import { useEvent } from '@/hooks/use-events';

export default function BecomeASponsorRoute(): ReactNode {
  const event = useEvent(useLocalSearchParams<{ id: string }>().id);
  return (
    <ScreenFor title="Become a sponsor" query={event}>
      {(data) => <BecomeASponsor event={data} />}
    </ScreenFor>
  );
}
