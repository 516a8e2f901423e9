import type { ScanMethod, ScanOutcome } from '@event-companion/contract';
import { bigint, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { time } from '../../core/columns';
import { users } from '../accounts/tables';
import { events } from '../events/tables';
import { registrations } from '../registrations/tables';

/** The door's log. It copies no names and no codes, so a deleted account leaves nothing in it. */
export const scans = pgTable(
  'scans',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    eventId: uuid()
      .notNull()
      .references(() => events.id, { onDelete: 'cascade' }),
    /** Chosen by the scanner, so that asking again is not taken for a second scan. */
    scanId: uuid(),
    scannerId: uuid().references(() => users.id, { onDelete: 'set null' }),
    registrationId: uuid().references(() => registrations.id, { onDelete: 'set null' }),
    outcome: text().$type<ScanOutcome>().notNull(),
    /** Null for an undo. */
    method: text().$type<ScanMethod>(),
    at: time().notNull(),
    /** The time that the answer named. */
    checkedInAt: time(),
  },
  (table) => [
    uniqueIndex('one_answer_per_scan').on(table.eventId, table.scanId),
    index().on(table.eventId, table.id),
    index().on(table.scannerId),
    index().on(table.registrationId),
  ],
);
