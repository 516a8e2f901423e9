import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { primaryId, time } from '../../core/columns';
import { users } from '../accounts/tables';
import { connections } from '../networking/tables';

export const messages = pgTable(
  'messages',
  {
    id: primaryId(),
    connectionId: uuid()
      .notNull()
      .references(() => connections.id, { onDelete: 'cascade' }),
    senderId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** Given under the connection's lock, so both people see one order whatever the clocks say. */
    position: integer().notNull(),
    clientId: uuid(),
    text: text().notNull(),
    /** Whether the other person has seen it. */
    isRead: boolean().notNull().default(false),
    createdAt: time().notNull(),
  },
  (table) => [
    uniqueIndex('messages_position').on(table.connectionId, table.position),
    uniqueIndex('one_message_per_send').on(table.senderId, table.connectionId, table.clientId),
    index('messages_unread')
      .on(table.connectionId)
      .where(sql`not is_read`),
  ],
);
export type MessageRow = typeof messages.$inferSelect;
