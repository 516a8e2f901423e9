import { setTimeout as delay } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import type { Database } from '../../core/database';

const REUSE_MS = 1000;
const PATIENCE_MS = 5000;

const recent = new WeakMap<Database, Promise<boolean>>();

/** Whether the database answers. Callers share one query a second, however many ask. */
export function databaseAnswers(database: Database): Promise<boolean> {
  const known = recent.get(database);
  if (known) return known;
  const query = database.db.execute(sql`select 1`).then(
    () => true,
    () => false,
  );
  const answer = Promise.race([query, delay(PATIENCE_MS, false, { ref: false })]);
  recent.set(database, answer);
  void answer.then(() => setTimeout(() => recent.delete(database), REUSE_MS).unref());
  return answer;
}
