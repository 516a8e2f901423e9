import type { PollAnswer, PollQuestion } from '@event-companion/contract';
import { boolean, index, integer, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { primaryId, time } from '../../core/columns';
import { users } from '../accounts/tables';
import { events } from '../events/tables';
import { sessions } from '../sessions/tables';

export const polls = pgTable(
  'polls',
  {
    id: primaryId(),
    eventId: uuid()
      .notNull()
      .references(() => events.id, { onDelete: 'cascade' }),
    sessionId: uuid().references(() => sessions.id, { onDelete: 'set null' }),
    kind: text({ enum: ['vote', 'rating', 'survey'] }).notNull(),
    title: text(),
    questions: jsonb().$type<PollQuestion[]>().notNull(),
    opensAt: time().notNull(),
    closesAt: time().notNull(),
    showResults: boolean().notNull().default(false),
  },
  (table) => [index().on(table.eventId)],
);
export type PollRow = typeof polls.$inferSelect;

export const pollResponses = pgTable(
  'poll_responses',
  {
    id: primaryId(),
    pollId: uuid()
      .notNull()
      .references(() => polls.id, { onDelete: 'cascade' }),
    /** Null once the account is deleted: the answers stay in the totals. */
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    answers: jsonb().$type<PollAnswer[]>().notNull(),
    createdAt: time().notNull(),
  },
  (table) => [uniqueIndex('one_response_per_poll').on(table.pollId, table.userId), index().on(table.userId)],
);

export const sessionRatings = pgTable(
  'session_ratings',
  {
    id: primaryId(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    /** Null once the account is deleted: the rating stays in the totals. */
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    value: integer().notNull(),
  },
  (table) => [uniqueIndex('one_rating_per_session').on(table.sessionId, table.userId), index().on(table.userId)],
);
