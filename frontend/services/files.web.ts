import { fetchBlob } from './api';
import type { RemoteFile } from './files';

const KEPT_FILES = 'kept-files';

async function keptOrFetched(url: string, keepAs: string): Promise<Blob> {
  const cache = await caches.open(KEPT_FILES);
  const kept = await cache.match(`/kept/${keepAs}`);
  if (kept) return kept.blob();
  const blob = await fetchBlob(url);
  await cache.put(`/kept/${keepAs}`, new Response(blob));
  return blob;
}

/** Saves the file through the browser's own downloads. Cache storage exists only on HTTPS and localhost. */
export async function openFile({ url, name, keepAs }: RemoteFile): Promise<void> {
  const blob = await (keepAs && isSecureContext ? keptOrFetched(url, keepAs) : fetchBlob(url));
  const link = Object.assign(document.createElement('a'), { href: URL.createObjectURL(blob), download: name });
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), 60_000);
}

export async function wipeFiles(): Promise<void> {
  if (isSecureContext) await caches.delete(KEPT_FILES);
}
