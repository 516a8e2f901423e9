import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { SessionEditor } from '@/components/sessions/session-editor';

export default function NewSessionRoute(): ReactNode {
  const { id, copy } = useLocalSearchParams<{ id: string; copy?: string }>();
  return <SessionEditor eventId={id} sessionId={copy} copy />;
}
