import { newId } from '@/services/new-id';
import { readSaved, writeSaved } from '@/services/saved-data';

const KEY = 'device-token';

/** With no push vendor to issue a token, the device makes one, and keeps it until the person signs out. */
export async function deviceToken(): Promise<string> {
  const saved = await readSaved<string>(KEY);
  if (saved) return saved;
  const token = newId();
  await writeSaved(KEY, token, 'keep');
  return token;
}
