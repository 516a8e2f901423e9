import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ChatScreen } from '@/components/chat/chat-screen';
import { ScreenFor } from '@/components/shell/screen';
import { useApiQuery } from '@/hooks/use-api';

export default function ChatRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const connection = useApiQuery('GET /connections/:id', { params: { id } }, { saved: 'cache' });
  return (
    <ScreenFor title="Chat" query={connection}>
      {(data) => <ChatScreen key={id} connection={data} />}
    </ScreenFor>
  );
}
