import { getTableName, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { expect, onTestFinished, test } from 'vitest';
import { openTestDatabase } from '../../../../testing/databases';
import { UPLOAD_COLUMNS } from '../references';

/** These hold addresses on other sites, or none. */
const NEVER_AN_UPLOAD = [
  'poll_responses.answers',
  'polls.questions',
  'sessions.imported',
  'speakers.socials',
  'sponsor_packages.benefits',
  'sponsors.links',
  'sponsors.logo_look',
  'sponsors.offer_url',
  'users.socials',
];

test('every column that could refer to an upload is looked up through an index, or is known never to', async () => {
  const database = await openTestDatabase();
  onTestFinished(() => database.close());
  const { rows } = await database.db.execute<{ name: string; indexed: boolean }>(sql`
    select table_name || '.' || column_name as name,
      exists (select from pg_index where indrelid = table_name::text::regclass and indkey[0] = ordinal_position) as indexed
    from information_schema.columns
    where table_schema = current_schema() and (data_type = 'jsonb' or column_name like '%url')`);
  const found = rows.filter(({ name }) => !NEVER_AN_UPLOAD.includes(name));
  expect(Object.fromEntries(found.map(({ name, indexed }) => [name, indexed]))).toEqual(
    Object.fromEntries(UPLOAD_COLUMNS.map(({ table, name }) => [`${getTableName(table)}.${toSnakeCase(name)}`, true])),
  );
});
