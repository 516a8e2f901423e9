import { z } from 'zod';
import type { EndpointMap } from '../endpoint';
import { done, id, instant, listOf, pageQuery, type RefusalBody, requiredText, wholeNumber } from '../fields';
import { MAX_MESSAGE_LENGTH } from '../shared/chat';

export const chatMessage = z.object({
  id,
  connectionId: id,
  senderId: id,
  /** Counts from 1 within a connection, without gaps. */
  position: z.int(),
  text: z.string(),
  clientId: id.nullable(),
  createdAt: instant,
});
export type ChatMessage = z.output<typeof chatMessage>;

const messageFields = z.object({
  text: requiredText(MAX_MESSAGE_LENGTH, 'Write a message.'),
  /** Made by the sender. A message sent again with the same one is stored once. */
  clientId: id.optional(),
});

/** What a socket sends as `message:send`. */
export const outgoingMessage = messageFields.extend({ connectionId: id });
export type OutgoingMessage = z.output<typeof outgoingMessage>;

/** The acknowledgement of `message:send`. */
export type SendReceipt = { message: ChatMessage } | { status: number; refusal: RefusalBody };

export interface ChatSignals {
  /** Goes to every socket of both people, after the message is stored. */
  'message:new': ChatMessage;
}

export const chatEndpoints = {
  'GET /connections/:id/messages': {
    summary: "A connection's messages, newest first. Refusal: NOT_CONNECTED",
    access: 'member',
    query: pageQuery,
    output: listOf(chatMessage),
  },
  'POST /connections/:id/messages': {
    summary: 'Does what `message:send` does, for clients without a socket. Refusal: NOT_CONNECTED',
    access: 'member',
    body: messageFields,
    status: 201,
    output: chatMessage,
  },
  'POST /connections/:id/read': {
    summary: 'Marks the messages up to a position as read',
    access: 'member',
    body: z.object({ position: wholeNumber(0, 1_000_000_000) }),
    output: done,
  },
} satisfies EndpointMap;
