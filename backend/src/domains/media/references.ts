import { type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Context } from '../../core/context';
import { users } from '../accounts/tables';
import { events } from '../events/tables';
import { photos } from '../gallery/tables';
import { newsPosts } from '../news/tables';
import { resources } from '../resources/tables';
import { speakers } from '../speakers/tables';
import { sponsors } from '../sponsors/tables';

/** Every column that can refer to an upload. A test holds the list against the catalogue, so none can be forgotten. */
export const UPLOAD_COLUMNS: PgColumn[] = [
  events.coverUrl,
  newsPosts.imageUrl,
  photos.url,
  resources.url,
  speakers.photoUrl,
  sponsors.bannerUrl,
  sponsors.brochures,
  sponsors.logoUrl,
  users.photoUrl,
];

function refersTo(column: PgColumn, url: SQL): SQL {
  const matches =
    column.columnType === 'PgJsonb'
      ? sql`${column} @> jsonb_build_array(jsonb_build_object('url', ${url}))`
      : sql`${column} = ${url}`;
  return sql`exists (select from ${column.table} where ${matches})`;
}

/** Which of these addresses a record refers to. */
export async function usedAmong({ db }: Context, urls: string[]): Promise<Set<string>> {
  const references = UPLOAD_COLUMNS.map((column) => refersTo(column, sql`asked.url`));
  const { rows } = await db.execute<{ url: string }>(
    sql`select url from unnest(${sql.param(urls)}::text[]) as asked (url) where ${sql.join(references, sql` or `)}`,
  );
  return new Set(rows.map(({ url }) => url));
}
