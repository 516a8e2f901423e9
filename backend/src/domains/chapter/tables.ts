import { bigserial, boolean, customType, pgTable, text } from 'drizzle-orm/pg-core';
import { time } from '../../core/columns';

/** One row. The signing key lives here so that every process and every backup has it. */
export const chapter = pgTable('chapter', {
  single: boolean().primaryKey().default(true),
  mode: text({ enum: ['local', 'live'] }).notNull(),
  signingKey: text().notNull(),
});

/** Where Socket.IO's PostgreSQL adapter parks a signal that is too large for NOTIFY. It clears the rows itself. */
export const socketAttachments = pgTable('socket_io_attachments', {
  id: bigserial({ mode: 'number' }).primaryKey(),
  createdAt: time().notNull().defaultNow(),
  payload: customType<{ data: Buffer }>({ dataType: () => 'bytea' })(),
});
