import { setImmediate as nextTurn } from 'node:timers/promises';

/** A check-in needs four turns of the event loop, and waits this long at each. */
const TURN_MS = 3;

/** `map` for long work: other requests get a turn every few milliseconds. */
export async function mapInTurns<Item, Out>(
  items: readonly Item[],
  work: (item: Item, index: number) => Out,
): Promise<Out[]> {
  const results: Out[] = [];
  let since = performance.now();
  for (const item of items) {
    results.push(work(item, results.length));
    if (performance.now() - since < TURN_MS) continue;
    await nextTurn();
    since = performance.now();
  }
  return results;
}
