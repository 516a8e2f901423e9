import { index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { primaryId, time } from '../../core/columns';
import { events } from '../events/tables';

export const photos = pgTable(
  'photos',
  {
    id: primaryId(),
    eventId: uuid()
      .notNull()
      .references(() => events.id, { onDelete: 'cascade' }),
    url: text().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    uploadedAt: time().notNull(),
  },
  (table) => [
    uniqueIndex('one_photo_per_upload').on(table.url, table.eventId),
    index().on(table.eventId, table.uploadedAt),
  ],
);
