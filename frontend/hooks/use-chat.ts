import type { ChatMessage } from '@event-companion/contract';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { api } from '@/services/api';
import { socketTransport as transport } from '@/services/chat/transport';
import { useIsFocused } from '@/services/navigation';
import { type Action, type Loadable, useAction, useApiList } from './use-api';
import { useOnline } from './use-live';

/** A chat, newest first. History is read again on each reconnect; between readings, live messages are laid over it. */
export function useChat(connectionId: string): {
  messages: Loadable<ChatMessage[]>;
  connected: boolean;
  send: Action<{ text: string; clientId: string }, ChatMessage>;
} {
  const history = useApiList('GET /connections/:id/messages', { params: { id: connectionId } }, { staleTime: 0 });
  const [live, setLive] = useState<ChatMessage[]>([]);
  const linked = useSyncExternalStore(transport.onConnectionChange, transport.isConnected);
  const online = useOnline();
  const focused = useIsFocused();
  const send = useAction((draft: { text: string; clientId: string }) => transport.send({ ...draft, connectionId }), {
    errors: 'inline',
  });
  useEffect(
    () =>
      transport.onMessage((message) => {
        if (message.connectionId === connectionId) setLive((current) => [message, ...current]);
      }),
    [connectionId],
  );

  const known = history.data?.[0]?.position ?? 0;
  const data = history.data && [
    ...live.filter((message) => message.position > known).sort((a, b) => b.position - a.position),
    ...history.data,
  ];
  const position = data?.[0]?.position;
  useEffect(() => {
    if (position && focused && linked)
      api('POST /connections/:id/read', { params: { id: connectionId }, body: { position } }).catch(() => undefined);
  }, [connectionId, position, focused, linked]);
  return { messages: { ...history, data }, connected: linked && online, send };
}
