import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { primaryId, time } from '../../core/columns';
import { authTokens, users } from '../accounts/tables';

export const notifications = pgTable(
  'notifications',
  {
    id: primaryId(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** The person whom the text names, if any. Their account's deletion takes the notification with it. */
    aboutUserId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    title: text().notNull(),
    body: text().notNull(),
    target: text().notNull(),
    createdAt: time().notNull(),
    readAt: time(),
  },
  (table) => [index().on(table.userId, table.createdAt, table.id), index().on(table.aboutUserId)],
);

export const deviceTokens = pgTable(
  'device_tokens',
  {
    id: primaryId(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** Signing out on the device ends its pushes. */
    authTokenHash: text()
      .notNull()
      .references(() => authTokens.hash, { onDelete: 'cascade' }),
    token: text().notNull().unique('device_tokens_token'),
    platform: text({ enum: ['ios', 'android', 'web'] }).notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.authTokenHash)],
);
