import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { primaryId, time, uploadIndex } from '../../core/columns';
import { events } from '../events/tables';

export const newsPosts = pgTable(
  'news_posts',
  {
    id: primaryId(),
    /** Null for the news of the whole chapter. */
    eventId: uuid().references(() => events.id, { onDelete: 'cascade' }),
    title: text().notNull(),
    body: text().notNull(),
    imageUrl: text(),
    publishedAt: time().notNull(),
  },
  (table) => [index().on(table.eventId, table.publishedAt), uploadIndex(table.imageUrl)],
);
export type NewsPostRow = typeof newsPosts.$inferSelect;
