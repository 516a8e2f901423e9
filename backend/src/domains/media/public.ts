import { PICTURE_WIDTHS } from '@event-companion/contract/shared/media';
import { API_PREFIX } from '@event-companion/contract/shared/paths';
import { eq, sql } from 'drizzle-orm';
import { isAnyOf } from '../../core/columns';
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

/** Deletes uploads, and after commit their files in every size. */
async function removeMedia(context: Context, names: string[]): Promise<void> {
  await context.db.delete(media).where(isAnyOf(media.name, names));
  context.afterCommit(async () => {
    for (const name of names) {
      const files = [name, ...PICTURE_WIDTHS.map((width) => sizedName(name, width))];
      await Promise.all(files.map((file) => context.services.files.remove(file)));
    }
  });
}

/**
 * Which of these addresses a record refers to: in a text column whose name ends in `url`, or as the `url` of an item in
 * a JSON column. The columns come from the catalogue, so no table can be forgotten.
 */
async function usedAmong({ db }: Context, urls: string[]): Promise<Set<string>> {
  const { rows: places } = await db.execute<{ holder: string; field: string; json: boolean }>(sql`
    select table_name::text as holder, column_name::text as field, data_type = 'jsonb' as json
    from information_schema.columns
    where table_schema = current_schema() and (data_type = 'jsonb' or (data_type = 'text' and column_name like '%url'))`);
  const references = places.map(({ holder, field, json }) => {
    const column = sql.identifier(field);
    const url = json ? sql`jsonb_path_query(${column}, '$[*].url') #>> '{}'` : column;
    return sql`select ${url} as url from ${sql.identifier(holder)}`;
  });
  const { rows } = await db.execute<{ url: string }>(sql`
    select distinct url from (${sql.join(references, sql` union all `)}) as referred
    where url in (select json_array_elements_text(${JSON.stringify(urls)}::text::json))`);
  return new Set(rows.map(({ url }) => url));
}

/** Deletes those of these uploads that no record refers to any more. */
export async function removeUnusedMedia(context: Context, urls: string | string[]): Promise<void> {
  const candidates = [urls].flat();
  if (candidates.length === 0) return;
  const used = await usedAmong(context, candidates);
  await removeMedia(context, candidates.filter((url) => !used.has(url)).map(nameIn));
}

export async function uploadsBy({ db }: Context, userId: string): Promise<string[]> {
  const rows = await db.select({ name: media.name }).from(media).where(eq(media.uploaderId, userId));
  return rows.map(({ name }) => urlOf(name));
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
