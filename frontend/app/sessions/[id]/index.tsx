import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { SessionPage } from '@/components/bookings/session-page';
import { ScreenFor } from '@/components/shell/screen';
import { useSession } from '@/hooks/use-sessions';

export default function SessionRoute(): ReactNode {
  const session = useSession(useLocalSearchParams<{ id: string }>().id);
  return (
    <ScreenFor title="Session" query={session}>
      {(data) => <SessionPage session={data} />}
    </ScreenFor>
  );
}
