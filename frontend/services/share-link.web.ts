import { setStringAsync } from 'expo-clipboard';
import type { SharedLink } from './share-link';

/** Many desktop browsers have no share sheet, and closing one counts as an error. */
export async function shareLink(link: SharedLink): Promise<'offered' | 'copied'> {
  const offered = await navigator.share?.(link).then(
    () => true,
    (error: Error) => error.name === 'AbortError',
  );
  if (offered) return 'offered';
  if (!(await setStringAsync(link.url))) throw new Error('The link could not be copied.');
  return 'copied';
}
