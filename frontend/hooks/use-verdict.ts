import { useEffect, useState } from 'react';
import { takeTurns } from '@/utils/take-turns';
import type { Verdict } from '@/utils/verdict';

/** A verdict is cleared after a while, so that it is never taken for that of the next person. */
const SHOWN_MS = 15_000;

export interface Verdicts<Shown extends Verdict> {
  verdict: Shown | undefined;
  busy: boolean;
  /** Shows what `judge` resolves to. Codes that come close together take turns, and a failure is a refusal. */
  decide: (judge: () => Promise<Shown | undefined>) => Promise<Verdict | undefined>;
  show: (verdict: Shown | undefined) => void;
}

function failure(error: unknown): Verdict {
  return { kind: 'refused', title: error instanceof Error ? error.message : 'That did not work. Try again.' };
}

/** The state of a `VerdictBanner`. */
export function useVerdict<Shown extends Verdict = Verdict>(): Verdicts<Shown> {
  const [verdict, show] = useState<Shown>();
  const [waiting, setWaiting] = useState(0);
  const [inTurn] = useState(takeTurns);

  useEffect(() => {
    const timer = verdict && setTimeout(() => show(undefined), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [verdict]);

  async function decide(judge: () => Promise<Shown | undefined>): Promise<Verdict | undefined> {
    setWaiting((count) => count + 1);
    const decided = await inTurn(judge).catch(failure);
    show(decided as Shown | undefined);
    setWaiting((count) => count - 1);
    return decided;
  }

  return { verdict, busy: waiting > 0, decide, show };
}
