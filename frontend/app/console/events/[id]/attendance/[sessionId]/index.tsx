import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Roster } from '@/components/attendance/roster';
import { ScreenFor } from '@/components/shell/screen';
import { useRoom } from '@/hooks/use-attendance';

export default function RosterRoute(): ReactNode {
  const { id, sessionId } = useLocalSearchParams<{ id: string; sessionId: string }>();
  return (
    <ScreenFor title="Roster" query={useRoom(id, sessionId)}>
      {(room) => <Roster room={room} />}
    </ScreenFor>
  );
}
