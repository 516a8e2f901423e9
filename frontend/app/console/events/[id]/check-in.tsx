import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { CheckInDesk } from '@/components/door/check-in-desk';
import { ScreenFor } from '@/components/shell/screen';
import { useEvent } from '@/hooks/use-events';

export default function CheckInRoute(): ReactNode {
  const event = useEvent(useLocalSearchParams<{ id: string }>().id);
  return (
    <ScreenFor title="Check-in" query={event}>
      {(data) => <CheckInDesk key={data.id} event={data} />}
    </ScreenFor>
  );
}
