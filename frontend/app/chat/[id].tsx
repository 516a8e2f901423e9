import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ChatScreen } from '@/components/chat/chat-screen';
import { ScreenFor } from '@/components/shell/screen';
import { useConnection } from '@/hooks/use-networking';

export default function ChatRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const connection = useConnection(id);
  return (
    <ScreenFor title="Chat" query={connection}>
      {(data) => <ChatScreen key={id} connection={data} />}
    </ScreenFor>
  );
}
