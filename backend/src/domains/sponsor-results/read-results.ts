import type { SponsorComparison, SponsorCounts, SponsorResults } from '@event-companion/contract';
import { dayLabel, wallClock } from '@event-companion/contract/shared/local-time';
import type { Measure } from '@event-companion/contract/shared/sponsorship';
import { count, eq, sql } from 'drizzle-orm';
import { isAnyOf } from '../../core/columns';
import type { Context } from '../../core/context';
import { DAY_MS } from '../../core/durations';
import { zoneOf } from '../../core/zones';
import type { EventRow } from '../events/tables';
import { leads } from '../leads/tables';
import { sponsorsOf } from '../sponsors/public';
import { sponsorTouches } from './tables';

const MAX_PERIODS = 45;
const MIN_HOURS = 8;

interface Tally {
  measure: Measure;
  value: number;
}

function sum(tallies: Tally[]): SponsorCounts {
  const totals = { seen: 0, visits: 0, linkTaps: 0, offerTaps: 0, leads: 0 };
  for (const { measure, value } of tallies) totals[measure] += value;
  return totals;
}

function byDay(tallies: (Tally & { day: string })[]): Pick<SponsorResults, 'days' | 'daysPerPeriod'> {
  if (tallies.length === 0) return { days: [], daysPerPeriod: 1 };
  const dated = tallies.map((tally) => ({ ...tally, at: Date.parse(tally.day) / DAY_MS })).sort((a, b) => a.at - b.at);
  const first = dated[0]?.at ?? 0;
  const span = (dated.at(-1)?.at ?? 0) - first + 1;
  const daysPerPeriod = Math.ceil(span / MAX_PERIODS);
  const days = Array.from({ length: Math.ceil(span / daysPerPeriod) }, (_, index) => ({
    label: dayLabel(new Date((first + index * daysPerPeriod) * DAY_MS).toISOString().slice(0, 10)),
    ...sum(dated.filter(({ at }) => Math.floor((at - first) / daysPerPeriod) === index)),
  }));
  return { days, daysPerPeriod };
}

/** `tallies` are oldest first. */
function latestDayByHour(tallies: (Tally & { day: string; hour: number })[]): SponsorResults['leadsByHour'] {
  const last = tallies.at(-1);
  if (!last) return null;
  const ofDay = tallies.filter(({ day }) => day === last.day);
  const from = Math.min(24 - MIN_HOURS, ...ofDay.map(({ hour }) => hour));
  const hours = Array.from({ length: Math.max(MIN_HOURS, last.hour - from + 1) }, (_, index) => ({
    label: `${String(from + index).padStart(2, '0')}:00`,
    value: sum(ofDay.filter(({ hour }) => hour === from + index)).leads,
  }));
  return { day: dayLabel(last.day), hours };
}

export async function readResults({ db }: Context, event: EventRow, sponsorId: string): Promise<SponsorResults> {
  const touches = await db
    .select({ day: sponsorTouches.day, measure: sponsorTouches.measure, value: count() })
    .from(sponsorTouches)
    .where(eq(sponsorTouches.sponsorId, sponsorId))
    .groupBy(sponsorTouches.day, sponsorTouches.measure);
  // Every zone is a whole number of quarter hours from UTC, so no quarter straddles a local hour.
  const quarter = sql`floor(extract(epoch from ${leads.createdAt}) / 900)`.mapWith(Number);
  const quarters = await db
    .select({ quarter, value: count() })
    .from(leads)
    .where(eq(leads.sponsorId, sponsorId))
    .groupBy(quarter)
    .orderBy(quarter);
  const zone = zoneOf(event);
  const shared = quarters.map((row) => {
    const wall = wallClock(row.quarter * 900_000, zone);
    return { measure: 'leads' as const, value: row.value, day: wall.slice(0, 10), hour: Number(wall.slice(11, 13)) };
  });
  const tallies = [...touches, ...shared];
  return { totals: sum(tallies), ...byDay(tallies), leadsByHour: latestDayByHour(shared) };
}

export async function compareSponsors(context: Context, eventId: string): Promise<SponsorComparison[]> {
  const { db } = context;
  const sponsors = await sponsorsOf(context, eventId);
  const ids = sponsors.map((sponsor) => sponsor.id);
  const touches = await db
    .select({ sponsorId: sponsorTouches.sponsorId, measure: sponsorTouches.measure, value: count() })
    .from(sponsorTouches)
    .where(isAnyOf(sponsorTouches.sponsorId, ids))
    .groupBy(sponsorTouches.sponsorId, sponsorTouches.measure);
  const shared = await db
    .select({ sponsorId: leads.sponsorId, value: count() })
    .from(leads)
    .where(isAnyOf(leads.sponsorId, ids))
    .groupBy(leads.sponsorId);
  const tallies = [...touches, ...shared.map((row) => ({ ...row, measure: 'leads' as const }))];
  return sponsors.map((sponsor) => ({
    ...sponsor,
    totals: sum(tallies.filter((tally) => tally.sponsorId === sponsor.id)),
  }));
}
