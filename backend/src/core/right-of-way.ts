import { setTimeout as delay } from 'node:timers/promises';

/** Limits both sides: a scan may itself be waiting for the work that gives way, and scans may never stop coming. */
const MOST_MS = 15;

let underWay = 0;
let clear: Promise<void> = Promise.resolve();
let open = (): void => undefined;

/** Other work holds back while `work` runs, so that each of its turns of the event loop comes at once. */
export function withRightOfWay<Result>(work: () => Promise<Result>): Promise<Result> {
  if (underWay++ === 0) clear = new Promise((resolve) => (open = resolve));
  const done = work();
  void Promise.race([Promise.allSettled([done]), delay(MOST_MS)]).then(() => --underWay === 0 && open());
  return done;
}

/** Waits for the urgent work under way, if there is any. */
export async function giveWay(): Promise<void> {
  if (underWay > 0) await Promise.race([clear, delay(MOST_MS)]);
}
