import type { Brochure, LogoLook } from '@event-companion/contract';
import { TIERS } from '@event-companion/contract/shared/sponsorship';
import { index, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { primaryId, uploadIndex } from '../../core/columns';
import { users } from '../accounts/tables';
import { events } from '../events/tables';

export const sponsors = pgTable(
  'sponsors',
  {
    id: primaryId(),
    eventId: uuid()
      .notNull()
      .references(() => events.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    tier: text({ enum: TIERS }).notNull(),
    logoUrl: text(),
    logoLook: jsonb().$type<LogoLook>(),
    bannerUrl: text(),
    tagline: text(),
    booth: text(),
    offer: text(),
    offerUrl: text(),
    brochures: jsonb().$type<Brochure[]>().notNull().default([]),
    description: text().notNull().default(''),
    links: jsonb().$type<string[]>().notNull().default([]),
  },
  (table) => [index().on(table.eventId), ...[table.logoUrl, table.bannerUrl, table.brochures].map(uploadIndex)],
);
export type SponsorRow = typeof sponsors.$inferSelect;

export const sponsorReps = pgTable(
  'sponsor_reps',
  {
    sponsorId: uuid()
      .notNull()
      .references(() => sponsors.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
  },
  (table) => [primaryKey({ columns: [table.sponsorId, table.userId] }), index().on(table.userId)],
);

export const sponsorPackages = pgTable(
  'sponsor_packages',
  {
    eventId: uuid()
      .notNull()
      .references(() => events.id, { onDelete: 'cascade' }),
    tier: text({ enum: TIERS }).notNull(),
    price: text().notNull(),
    benefits: jsonb().$type<string[]>().notNull(),
    places: integer(),
  },
  (table) => [primaryKey({ columns: [table.eventId, table.tier] })],
);

/** Events whose organizer has turned placements off. */
export const placementsOff = pgTable('placements_off', {
  eventId: uuid()
    .primaryKey()
    .references(() => events.id, { onDelete: 'cascade' }),
});
