import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { primaryId, time } from '../../core/columns';
import { users } from '../accounts/tables';
import { events } from '../events/tables';
import { sessions } from '../sessions/tables';

export const questions = pgTable(
  'questions',
  {
    id: primaryId(),
    eventId: uuid()
      .notNull()
      .references(() => events.id, { onDelete: 'cascade' }),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    /** Null once the account is deleted: the question stays, anonymous. */
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    text: text().notNull(),
    answer: text(),
    hidden: boolean().notNull().default(false),
    createdAt: time().notNull(),
  },
  (table) => [index().on(table.sessionId, table.createdAt, table.id), index().on(table.userId)],
);
