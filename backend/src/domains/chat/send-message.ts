import { chatMessage, outgoingMessage, type OutgoingMessage, type SendReceipt } from '@event-companion/contract';
import { and, eq, sql } from 'drizzle-orm';
import { Context } from '../../core/context';
import { only } from '../../core/database';
import type { Domain } from '../../core/domain';
import { conflict, parseInput, Refusal, unavailable } from '../../core/refusal';
import { Repeated } from '../../core/replies';
import { bothPeople, noteActivity, ownConnection } from '../networking/public';
import type { ConnectionRow } from '../networking/tables';
import { type MessageRow, messages } from './tables';

export function requireAccepted(connection: ConnectionRow): ConnectionRow {
  if (connection.status !== 'accepted') throw conflict('NOT_CONNECTED', 'You can chat once the request is accepted.');
  return connection;
}

/** Stores a message, and delivers it once that is committed. */
export async function sendMessage(
  context: Context,
  senderId: string,
  { connectionId, text, clientId }: OutgoingMessage,
): Promise<MessageRow | Repeated<MessageRow>> {
  const { db, now } = context;
  const connection = requireAccepted(await ownConnection(context, connectionId, senderId, 'no key update'));
  const inChat = eq(messages.connectionId, connection.id);
  if (clientId) {
    const [earlier] = await db
      .select()
      .from(messages)
      .where(and(inChat, eq(messages.senderId, senderId), eq(messages.clientId, clientId)));
    if (earlier) return new Repeated(earlier);
  }
  const position = sql`(select coalesce(max(position), 0) + 1 from ${messages} where ${inChat})`;
  const message = only(
    await db.insert(messages).values({ connectionId, senderId, position, clientId, text, createdAt: now }).returning(),
  );
  context.signal(bothPeople(connection), 'message:new', chatMessage.parse(message));
  await noteActivity(context, connection);
  return message;
}

export const listenForMessages: Domain['onSocket'] = (socket, user, services) => {
  // Messages are stored in the order in which this socket sent them.
  let previous: Promise<unknown> = Promise.resolve();

  async function accept(input: unknown, turn: Promise<unknown>): Promise<SendReceipt> {
    try {
      const outgoing = parseInput(outgoingMessage, input);
      await services.limits.spend('chat', user.id);
      await turn;
      const context = new Context(services);
      const sent = await context.transaction(() => sendMessage(context, user.id, outgoing));
      return { message: chatMessage.parse(sent instanceof Repeated ? sent.value : sent) };
    } catch (error) {
      if (!(error instanceof Refusal)) services.report(error);
      const { status, body } = error instanceof Refusal ? error : unavailable();
      return { status, refusal: body };
    }
  }

  socket.on('message:send', async (input: unknown, acknowledge: unknown) => {
    const turn = previous;
    const receipt = accept(input, turn);
    previous = turn.then(() => receipt);
    const settled = await receipt;
    if (typeof acknowledge === 'function') acknowledge(settled);
  });
};
