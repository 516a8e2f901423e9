import { setImmediate } from 'node:timers/promises';
import { giveWay } from './right-of-way';

/** A check-in needs four turns of the event loop, and waits this long at each. */
const TURN_MS = 2;

/** Lets the server read new requests, and finish any scan among them. */
export async function nextTurn(): Promise<void> {
  await setImmediate();
  await giveWay();
}

/** For long work: gives other requests a turn whenever the work has had the thread for a few milliseconds. */
export async function forEachInTurns<Item>(items: Iterable<Item>, work: (item: Item) => unknown): Promise<void> {
  let since = performance.now();
  for (const item of items) {
    work(item);
    if (performance.now() - since < TURN_MS) continue;
    await nextTurn();
    since = performance.now();
  }
}

export async function mapInTurns<Item, Out>(
  items: readonly Item[],
  work: (item: Item, index: number) => Out,
): Promise<Out[]> {
  const results: Out[] = [];
  await forEachInTurns(items, (item) => results.push(work(item, results.length)));
  return results;
}
