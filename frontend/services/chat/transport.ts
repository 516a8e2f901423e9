import type { ChatMessage, OutgoingMessage } from '@event-companion/contract';

/** Carries one person's messages. What was said while it was disconnected is not replayed: it is in the history. */
export interface ChatTransport {
  isConnected: () => boolean;
  onConnectionChange: (listener: () => void) => () => void;
  /** Resolves once the message is stored, and rejects with an `ApiError`. Nothing is queued while disconnected. */
  send: (message: OutgoingMessage) => Promise<ChatMessage>;
  /** Reports each new message once, the person's own included. */
  onMessage: (listener: (message: ChatMessage) => void) => () => void;
}
