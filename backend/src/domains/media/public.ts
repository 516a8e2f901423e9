import { PICTURE_WIDTHS } from '@event-companion/contract/shared/media';
import { API_PREFIX } from '@event-companion/contract/shared/paths';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { invalid } from '../../core/refusal';
import { type MediaRow, media } from './tables';

export const urlOf = (name: string): string => `${API_PREFIX}/media/${name}`;
export const sizedName = (name: string, width: number): string => `${width}-${name}`;
const nameIn = (url: string): string => url.slice(url.lastIndexOf('/') + 1);

export async function findMedia({ db }: Context, url: string): Promise<MediaRow | undefined> {
  const [row] = await db
    .select()
    .from(media)
    .where(eq(media.name, nameIn(url)));
  return row;
}

/** Deletes an upload, and after commit its files in every size. */
export async function removeMedia(context: Context, url: string): Promise<void> {
  const name = nameIn(url);
  await context.db.delete(media).where(eq(media.name, name));
  const names = [name, ...PICTURE_WIDTHS.map((width) => sizedName(name, width))];
  context.afterCommit(() => Promise.all(names.map((file) => context.services.files.remove(file))));
}

/** Deletes an upload unless a record still refers to it. Any text column whose name ends in `url` may do so. */
export async function removeUnusedMedia(context: Context, url: string): Promise<void> {
  const { rows: places } = await context.db.execute<{ holder: string; field: string }>(sql`
    select table_name::text as holder, column_name::text as field from information_schema.columns
    where table_schema = current_schema() and data_type = 'text' and column_name like '%url'`);
  const uses = places.map(
    ({ holder, field }) => sql`select 1 from ${sql.identifier(holder)} where ${sql.identifier(field)} = ${url}`,
  );
  const { rows } = await context.db.execute(sql`${sql.join(uses, sql` union all `)} limit 1`);
  if (rows.length === 0) await removeMedia(context, url);
}

/** The size of an uploaded picture. A document or a lost upload is refused under the name `field`. */
export async function uploadedPicture(
  context: Context,
  url: string,
  field: string,
): Promise<{ width: number; height: number }> {
  const { width, height } = (await findMedia(context, url)) ?? {};
  if (!width || !height) throw invalid({ [field]: 'Upload a picture first.' });
  return { width, height };
}
