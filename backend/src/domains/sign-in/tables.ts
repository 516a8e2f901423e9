import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { time } from '../../core/columns';

/** Codes and nonces that have been used. A row is written only once Google has vouched for the sign-in. */
export const spentSignIns = pgTable(
  'spent_sign_ins',
  { key: text().primaryKey(), spentAt: time().notNull() },
  (table) => [index().on(table.spentAt)],
);
