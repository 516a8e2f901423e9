import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { SessionEditor } from '@/components/sessions/session-editor';

export default function EditSessionRoute(): ReactNode {
  const { id, sessionId } = useLocalSearchParams<{ id: string; sessionId: string }>();
  return <SessionEditor eventId={id} sessionId={sessionId} />;
}
