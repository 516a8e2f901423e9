import { boolean, pgTable, text } from 'drizzle-orm/pg-core';

/** One row. The signing key lives here so that every process and every backup has it. */
export const chapter = pgTable('chapter', {
  single: boolean().primaryKey().default(true),
  mode: text({ enum: ['local', 'live'] }).notNull(),
  signingKey: text().notNull(),
});
