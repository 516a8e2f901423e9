import { sql } from 'drizzle-orm';
import { index, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { primaryId, time } from '../../core/columns';
import { users } from '../accounts/tables';
import { events } from '../events/tables';

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle infers row types from the builder
const person = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

export const connections = pgTable(
  'connections',
  {
    id: primaryId(),
    /** Where the two met. The connection outlasts the event. */
    eventId: uuid()
      .notNull()
      .references(() => events.id, { onDelete: 'cascade' }),
    requesterId: person(),
    addresseeId: person(),
    status: text({ enum: ['pending', 'accepted', 'declined'] }).notNull(),
    createdAt: time().notNull(),
    /** The latest request, answer or message. */
    activeAt: time().notNull(),
  },
  (table) => [
    uniqueIndex('one_connection_per_pair').on(
      sql`least(${table.requesterId}, ${table.addresseeId})`,
      sql`greatest(${table.requesterId}, ${table.addresseeId})`,
    ),
    index().on(table.requesterId),
    index().on(table.addresseeId),
  ],
);
export type ConnectionRow = typeof connections.$inferSelect;

export const blocks = pgTable('blocks', { blockerId: person(), blockedId: person() }, (table) => [
  primaryKey({ columns: [table.blockerId, table.blockedId] }),
  index().on(table.blockedId),
]);

export const memberReports = pgTable(
  'member_reports',
  {
    id: primaryId(),
    reporterId: person(),
    reportedId: person(),
    reason: text().notNull(),
    status: text({ enum: ['open', 'closed'] })
      .notNull()
      .default('open'),
    createdAt: time().notNull(),
  },
  (table) => [index().on(table.reporterId), index().on(table.reportedId)],
);
