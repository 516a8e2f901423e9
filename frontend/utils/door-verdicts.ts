import type { CheckIn, RegistrationType, ScanOutcome } from '@event-companion/contract';
import { clockTime, dayLabel, type EventZone, localDay } from '@event-companion/contract/shared/local-time';
import { capitalised } from './format';
import type { Verdict } from './verdict';

export interface DoorVerdict extends Verdict {
  /** What Undo takes back: a check-in, or a sighting. */
  undo?: { registrationId: string } | { scanId: string };
}

interface Named {
  name: string;
  type: RegistrationType;
}

export const REFUSAL_REASONS: Partial<Record<ScanOutcome, string>> = {
  unknown: 'Unknown code',
  other_event: 'Another event',
  cancelled: 'Cancelled registration',
  replaced: 'Replaced by a newer code',
  not_open: 'The event is a draft or cancelled',
};

export const nameAndType = ({ name, type }: Named): string => `${name} · ${capitalised(type)}`;

export function checkedInVerdict(person: CheckIn): DoorVerdict {
  const { message, registrationId } = person;
  return { kind: 'accepted', title: message, detail: nameAndType(person), undo: { registrationId } };
}

/** People come back on the second day with the same code, which is no cause for alarm. */
export function repeatVerdict(person: Named, checkedInAt: string | number, zone: EventZone, now: number): DoorVerdict {
  const day = localDay(checkedInAt, zone);
  const verdict = { title: `Already checked in at ${clockTime(checkedInAt, zone)}.`, detail: nameAndType(person) };
  if (day < localDay(now, zone)) return { ...verdict, kind: 'welcome', note: `On ${dayLabel(day)}. Welcome back!` };
  return { ...verdict, kind: 'repeat', note: 'Check that it is the same person.' };
}

export function notValidVerdict(message: string, reason: ScanOutcome): DoorVerdict {
  const note = reason === 'not_open' ? undefined : 'Search for their name, or add a walk-in.';
  return { kind: 'refused', title: message, detail: REFUSAL_REASONS[reason], note };
}

/** `08:52` today, and `08:52 on Thu 18` otherwise. */
export function clockOrDay(time: string | number, zone: EventZone, now: number): string {
  const day = localDay(time, zone);
  return clockTime(time, zone) + (day === localDay(now, zone) ? '' : ` on ${dayLabel(day, 'short')}`);
}
