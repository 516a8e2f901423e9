import { PICTURE_WIDTHS } from '@event-companion/contract/shared/media';
import { API_PREFIX } from '@event-companion/contract/shared/paths';
import { eq } from 'drizzle-orm';
import { isAnyOf } from '../../core/columns';
import type { Context } from '../../core/context';
import { invalid } from '../../core/refusal';
import { usedAmong } from './references';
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

/** Deletes those of these uploads that no record refers to any more. */
export async function removeUnusedMedia(context: Context, urls: string | null | (string | null)[]): Promise<void> {
  const candidates = [urls].flat().filter((url) => url !== null);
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
