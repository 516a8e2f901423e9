import { randomBytes } from 'node:crypto';
import type { Chapter } from '@event-companion/contract';
import { type Db, only } from '../../core/database';
import type { Settings } from '../../core/services';
import { wrongMode } from '../../core/start-error';
import { chapter } from './tables';

/** Marks a new database local or live and gives it its signing key. A database of the other kind is refused. */
export async function openChapter(db: Db, mode: Settings['mode']): Promise<{ signingKey: Buffer }> {
  await db
    .insert(chapter)
    .values({ mode, signingKey: randomBytes(32).toString('base64') })
    .onConflictDoNothing();
  const stored = only(await db.select().from(chapter));
  if (stored.mode === mode) return { signingKey: Buffer.from(stored.signingKey, 'base64') };
  throw wrongMode(mode);
}

/** What a person agrees to on registering. Each registration stores the wording it was given. */
export function consentText({ chapterName }: Settings): string {
  return `I agree that ${chapterName} keeps my profile details and attendance to run this event, and sends me updates about it.`;
}

export function presentChapter(settings: Settings): Chapter {
  return {
    name: settings.chapterName,
    phoneRegion: settings.phoneRegion ?? null,
    signIn: settings.mode === 'local' ? 'stand-in' : 'google',
    publicUrl: settings.publicUrl,
    consentText: consentText(settings),
  };
}
