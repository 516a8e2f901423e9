import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { DemandOverview } from '@/components/attendance/demand-overview';
import { ScreenFor } from '@/components/shell/screen';
import { useEvent } from '@/hooks/use-events';

export default function DemandRoute(): ReactNode {
  const event = useEvent(useLocalSearchParams<{ id: string }>().id);
  return (
    <ScreenFor title="Session attendance" query={event}>
      {(data) => <DemandOverview event={data} />}
    </ScreenFor>
  );
}
