import type { ChatMessage } from '@event-companion/contract';
import { focusManager } from '@tanstack/react-query';
import { createContext, use, useEffect, useState, useSyncExternalStore } from 'react';
import { api } from '@/services/api';
import { socketTransport } from '@/services/chat/socket-transport';
import { useIsFocused } from '@/services/navigation';
import { newId } from '@/services/new-id';
import { refresh } from '@/services/query-client';
import { changeDraft, dropUnsent, failUnsent, type Unsent, useChatDraft } from '@/stores/chat-drafts';
import { type Loadable, useApiList } from './use-api';
import { useOnline } from './use-live';

export const ChatLink = createContext(socketTransport);

export interface Chat {
  /** Newest first. */
  messages: Loadable<ChatMessage[]>;
  unsent: Unsent[];
  connected: boolean;
  text: string;
  setText: (text: string) => void;
  /** Sends what is typed. */
  send: () => void;
  sendAgain: (message: Unsent) => void;
  discard: (message: Unsent) => void;
}

/** Lays the messages that arrived live over the history, as far as they follow on from it without a gap. */
function withLive(history: ChatMessage[], live: Record<number, ChatMessage>): ChatMessage[] {
  const newer: ChatMessage[] = [];
  for (let next = live[(history[0]?.position ?? 0) + 1]; next; next = live[next.position + 1]) newer.unshift(next);
  return [...newer, ...history];
}

/** The history is read again after a reconnect, and whenever a message shows that an earlier one was missed. */
function useMessages(connectionId: string): Loadable<ChatMessage[]> {
  const transport = use(ChatLink);
  const history = useApiList('GET /connections/:id/messages', { params: { id: connectionId } }, { staleTime: 0 });
  const [live, setLive] = useState<Record<number, ChatMessage>>({});
  const data = history.data && withLive(history.data, live);
  const afterGap = data && Object.values(live).findLast(({ position }) => position > (data[0]?.position ?? 0));
  const path = `/connections/${connectionId}/messages`;

  useEffect(
    () =>
      transport.onMessage((message) => {
        if (message.connectionId === connectionId) setLive((known) => ({ ...known, [message.position]: message }));
      }),
    [transport, connectionId],
  );
  useEffect(() => transport.onConnectionChange(() => transport.isConnected() && refresh(path)), [transport, path]);
  useEffect(() => void (afterGap && refresh(path)), [afterGap, path]);
  return { ...history, data };
}

/** Messages count as read only while they are in front of the person. */
function useReadMark(id: string, position: number | undefined, connected: boolean): void {
  const appInFront = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const looking = useIsFocused() && appInFront && connected;
  useEffect(() => {
    if (position && looking)
      api('POST /connections/:id/read', { params: { id }, body: { position } }).catch(() => undefined);
  }, [id, position, looking]);
}

export function useChat(connectionId: string): Chat {
  const transport = use(ChatLink);
  const online = useOnline();
  const connected = useSyncExternalStore(transport.onConnectionChange, transport.isConnected) && online;
  const messages = useMessages(connectionId);
  const { text, unsent } = useChatDraft(connectionId);
  const stored = new Set(messages.data?.map(({ clientId }) => clientId));
  // One whose receipt was lost turns up in the history.
  const landed = unsent.find(({ clientId }) => stored.has(clientId));
  useEffect(() => landed && dropUnsent(connectionId, landed), [connectionId, landed]);
  useReadMark(connectionId, messages.data?.[0]?.position, connected);

  const setText = (typed: string): void => changeDraft(connectionId, () => ({ text: typed }));
  const discard = (message: Unsent): void => dropUnsent(connectionId, message);

  function deliver({ clientId, text }: Unsent): void {
    const message = { clientId, text };
    discard(message);
    changeDraft(connectionId, (draft) => ({ unsent: [message, ...draft.unsent] }));
    transport.send({ ...message, connectionId }).then(
      () => discard(message),
      (error: Error) => failUnsent(connectionId, { ...message, problem: error.message }),
    );
  }

  function send(): void {
    if (!connected || text.trim() === '') return;
    setText('');
    deliver({ clientId: newId(), text: text.trim() });
  }

  return {
    messages,
    unsent: unsent.filter(({ clientId }) => !stored.has(clientId)),
    connected,
    text,
    setText,
    send,
    sendAgain: deliver,
    discard,
  };
}
