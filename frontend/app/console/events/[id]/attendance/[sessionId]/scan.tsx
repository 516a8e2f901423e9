import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RoomScanner } from '@/components/attendance/room-scanner';
import { ScreenFor } from '@/components/shell/screen';
import { useRoom } from '@/hooks/use-attendance';

export default function RoomScannerRoute(): ReactNode {
  const { id, sessionId } = useLocalSearchParams<{ id: string; sessionId: string }>();
  return (
    <ScreenFor title="Scan credentials" query={useRoom(id, sessionId)}>
      {(room) => <RoomScanner room={room} />}
    </ScreenFor>
  );
}
