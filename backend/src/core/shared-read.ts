import type { Db } from './database';

type Read<Value> = (db: Db, key: string) => Promise<Value>;

/**
 * For a read that a crowd makes at once. Those who ask while it is under way share the next one, not that one, so
 * nobody is given anything older than their own request.
 */
export function sharedRead<Value>(read: Read<Value>): Read<Value> {
  type UnderWay = { running: Promise<Value>; next?: Promise<Value> };
  const byHandle = new WeakMap<Db, Map<string, UnderWay>>();
  return (db, key) => {
    const reads = byHandle.get(db) ?? new Map<string, UnderWay>();
    byHandle.set(db, reads);
    function start(): Promise<Value> {
      const started: UnderWay = { running: read(db, key) };
      const forget = (): unknown => started.next ?? reads.delete(key);
      reads.set(key, started);
      started.running.then(forget, forget);
      return started.running;
    }
    const current = reads.get(key);
    return current ? (current.next ??= current.running.then(start, start)) : start();
  };
}
