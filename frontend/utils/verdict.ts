import { type CodeKind, readCode } from '@event-companion/contract/shared/codes';

/**
 * `accepted` is a success, `repeat` a code that was used before, `welcome` a repeat that is expected, `refused` a
 * failure, and `noted` an answer given without the server.
 */
export type VerdictKind = 'accepted' | 'welcome' | 'repeat' | 'refused' | 'noted';

/** A scanner's answer to one code. */
export interface Verdict {
  kind: VerdictKind;
  title: string;
  /** Whom or what it is about. */
  detail?: string;
  /** What to do next. */
  note?: string;
}

export const NOT_VALID: Verdict = { kind: 'refused', title: 'Not valid for this event.' };

const PURPOSES: Record<CodeKind, Pick<Verdict, 'title' | 'detail'>> = {
  credential: { title: 'This code is for a person', detail: "It is someone's credential." },
  room: { title: 'This code is for a room', detail: 'Attendees scan it to record that they are in a session.' },
  booth: { title: 'This code is for a booth', detail: "Attendees scan it to open a sponsor's page." },
};

/**
 * The refusal of a text that is none of the kinds that a scanner takes, saying what it is for and nothing about whose
 * it is. A short code does not show its kind, so it always passes.
 */
export function wrongKind(text: string, ...takes: CodeKind[]): Verdict | undefined {
  const { kind } = readCode(text);
  if (kind === 'unknown') return { ...NOT_VALID, detail: 'This code did not come from this app.' };
  return kind === 'short' || takes.includes(kind) ? undefined : { kind: 'refused', ...PURPOSES[kind] };
}
