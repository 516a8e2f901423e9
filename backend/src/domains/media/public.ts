import { PICTURE_WIDTHS } from '@event-companion/contract/shared/media';
import { API_PREFIX } from '@event-companion/contract/shared/paths';
import { eq } from 'drizzle-orm';
import type { Context } from '../../core/context';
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
