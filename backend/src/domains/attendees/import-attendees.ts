import type { ImportChange, ImportProblem, RegistrationType } from '@event-companion/contract';
import { TYPE_LABELS } from '@event-companion/contract/shared/registration-types';
import { and, desc, eq } from 'drizzle-orm';
import { isAnyOf } from '../../core/columns';
import type { Context } from '../../core/context';
import type { Request, Result } from '../../core/domain';
import { readTable, type TableRow } from '../../core/table-import';
import { forEachInTurns } from '../../core/turns';
import { correctPeople, ensurePeople, type NamedPerson } from '../accounts/public';
import { users } from '../accounts/tables';
import { lockEvent, placesLeft } from '../events/public';
import type { EventRow } from '../events/tables';
import {
  addRegistrations,
  announceAttendees,
  chooseTypes,
  isActive,
  registrationClosed,
  registrationType,
  tellImported,
} from '../registrations/public';
import { registrations } from '../registrations/tables';
import { ATTENDEE_FIELDS, type ListedPerson, readPerson } from './import-rows';
import { hasSignedIn } from './list';

type Import = 'POST /events/:id/registrations/import';
type Listed = ListedPerson & { row: number };

const MAX_CHANGES_LISTED = 500;
const DETAILS = ['name', 'company', 'title', 'phone'] as const;

interface Plan {
  newcomers: Listed[];
  corrections: (NamedPerson & { name: string })[];
  types: { id: string; type: RegistrationType | null }[];
  changes: ImportChange[];
  problems: ImportProblem[];
  unchanged: number;
}

/** "General" in a file is no choice: the type still follows a link such as being a speaker. */
const chosen = (type: RegistrationType | null | undefined): RegistrationType | null =>
  type && type !== 'general' ? type : null;

async function readPeople(
  { services }: Context,
  rows: TableRow<keyof typeof ATTENDEE_FIELDS>[],
): Promise<{ people: Listed[]; problems: ImportProblem[] }> {
  const people = new Map<string, Listed>();
  const problems: ImportProblem[] = [];
  await forEachInTurns(rows, ({ row, cells }) => {
    const { person, problem } = readPerson(cells, services.settings.phoneRegion);
    const earlier = person && people.get(person.email);
    // Other systems list someone who cancelled and came back twice, and the row that stands is the one to read.
    if (earlier && (!earlier.notComing || person.notComing)) {
      problems.push({
        row,
        message: `${person.email} is also on row ${earlier.row}, which is the one that is read.`,
      });
      return;
    }
    if (person) people.set(person.email, { ...person, row });
    if (problem) problems.push({ row, message: problem });
  });
  return { people: [...people.values()], problems };
}

async function planImport({ db }: Context, event: EventRow, people: Listed[]): Promise<Plan> {
  const emails = people.map((person) => person.email);
  const rows = await db
    .selectDistinctOn([users.heldEmail], {
      email: users.heldEmail,
      details: { name: users.name, company: users.company, title: users.title, phone: users.phone },
      hasSignedIn,
      id: registrations.id,
      status: registrations.status,
      chosenType: registrations.chosenType,
      type: registrationType,
    })
    .from(users)
    .leftJoin(registrations, and(eq(registrations.userId, users.id), eq(registrations.eventId, event.id)))
    .where(isAnyOf(users.heldEmail, emails))
    .orderBy(users.heldEmail, desc(isActive));
  const knownByEmail = new Map(rows.map((row) => [row.email, row]));
  const plan: Plan = { newcomers: [], corrections: [], types: [], changes: [], problems: [], unchanged: 0 };
  const room = placesLeft(event) ?? Infinity;

  for (const person of people) {
    const { row, email, type } = person;
    const known = knownByEmail.get(email);
    const refuse = (reason: string): number => plan.problems.push({ row, message: `${email} ${reason}` });
    if (person.notComing) {
      if (!known?.id) refuse(`is left out, because their status is ${person.notComing}.`);
      else if (known.status === 'cancelled') plan.unchanged++;
      else refuse(`has the status ${person.notComing}, but stays registered: an import cancels nobody.`);
      continue;
    }
    if (known?.status === 'cancelled') {
      refuse('was cancelled earlier and stays so. They can register again themselves, or come as a walk-in.');
      continue;
    }
    if (!known?.id && plan.newcomers.length >= room) {
      refuse('has no place. Event is full.');
      continue;
    }

    const corrected =
      known && !known.hasSignedIn ? DETAILS.filter((key) => person[key] && person[key] !== known.details[key]) : [];
    const details = { ...known?.details, ...Object.fromEntries(corrected.map((key) => [key, person[key]])) };
    const title = details.name ?? person.name ?? email;
    if (corrected.length > 0) plan.corrections.push({ ...details, email, name: title });
    if (!known?.id) {
      plan.newcomers.push(person);
      const detail = [email, person.company, type && chosen(type) && TYPE_LABELS[type]].filter(Boolean).join(' · ');
      plan.changes.push({ kind: 'added', title, detail });
      continue;
    }

    const differences = corrected.map((key) => `${ATTENDEE_FIELDS[key].label}: ${person[key]}`);
    if (type && type !== known.type && chosen(type) !== chosen(known.chosenType)) {
      plan.types.push({ id: known.id, type: chosen(type) });
      differences.push(`Type: ${TYPE_LABELS[type]}`);
    }
    if (differences.length > 0) plan.changes.push({ kind: 'updated', title, detail: differences.join(' · ') });
    else plan.unchanged++;
  }
  return plan;
}

async function applyPlan(context: Context, event: EventRow, { newcomers, corrections, types }: Plan): Promise<void> {
  await correctPeople(context, corrections);
  await chooseTypes(context, event.id, types);
  const people = await ensurePeople(context, newcomers);
  const added = newcomers.flatMap(({ email, type }) => {
    const person = people.get(email);
    return person ? { userId: person.id, chosenType: chosen(type) } : [];
  });
  await addRegistrations(context, event.id, added);
  announceAttendees(context, event.id);
  await tellImported(
    context,
    event,
    added.map(({ userId }) => userId),
  );
}

export async function importAttendees(request: Request<Import>): Promise<Result<Import>> {
  const { upload, body, query, params } = request;
  const table = await readTable(upload.bytes, ATTENDEE_FIELDS, { ...body, ...query });
  const listed = await readPeople(request, table.rows);

  const plan = await request.transaction(async () => {
    const event = query.dryRun ? request.event : await lockEvent(request, params.id);
    if (event.status === 'cancelled') throw registrationClosed();
    const made = await planImport(request, event, listed.people);
    if (!query.dryRun) await applyPlan(request, event, made);
    return made;
  });

  return {
    added: plan.newcomers.length,
    updated: plan.changes.length - plan.newcomers.length,
    unchanged: plan.unchanged,
    cancelled: 0,
    problems: [...table.problems, ...listed.problems, ...plan.problems].sort((a, b) => a.row - b.row),
    changes: plan.changes.slice(0, MAX_CHANGES_LISTED),
    layout: table.layout,
  };
}
