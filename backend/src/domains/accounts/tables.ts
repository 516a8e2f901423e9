import { boolean, index, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { primaryId, time, uploadIndex } from '../../core/columns';

/** A person. One whom an organizer named by e-mail has no provider or subject until they sign in and claim the row. */
export const users = pgTable(
  'users',
  {
    id: primaryId(),
    authProvider: text(),
    authSubject: text(),
    email: text().notNull(),
    /** The address by which others name this person. Null once another identity has verified the same address. */
    heldEmail: text().unique('users_held_email'),
    name: text().notNull(),
    phone: text(),
    company: text(),
    title: text(),
    photoUrl: text(),
    socials: jsonb().$type<{ network: string; url: string }[]>().notNull().default([]),
    networkingVisible: boolean().notNull().default(false),
    role: text({ enum: ['attendee', 'organizer'] })
      .notNull()
      .default('attendee'),
    profileComplete: boolean().notNull().default(false),
    /** Folded name and company, for searches by other attendees, who must not find anyone by e-mail. */
    publicSearch: text().notNull(),
    /** The same with the e-mail address, for staff. */
    staffSearch: text().notNull(),
    createdAt: time().notNull(),
  },
  (table) => [uniqueIndex('users_identity').on(table.authProvider, table.authSubject), uploadIndex(table.photoUrl)],
);
export type UserRow = typeof users.$inferSelect;

export const authTokens = pgTable(
  'auth_tokens',
  {
    hash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    lastUsedAt: time().notNull(),
  },
  (table) => [index().on(table.userId)],
);
