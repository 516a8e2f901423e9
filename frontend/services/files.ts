import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { api, authHeaders } from './api';
import { ApiError } from './api-error';
import { newId } from './new-id';

export interface RemoteFile {
  /** A full address on our server. */
  url: string;
  /** What to call it on the device, extension included. */
  name: string;
  /** The file never changes: keep it under this key, so that it opens offline from then on. */
  keepAs?: string;
}

const SHEET_OPENS_MS = 1000;

/** The system may purge its cache at any time, so kept files go with the documents. */
const folderIn = (root: Directory): Directory => new Directory(root, 'downloads');

/** The download bypasses axios and hides the server's answer, so one more call finds out why it failed. */
async function explainFailure(): Promise<never> {
  await api('GET /me', {});
  throw new ApiError(503, { code: 'DOWNLOAD_FAILED', message: 'The file could not be downloaded. Try again.' });
}

/** Downloads a file and hands it to the system's share sheet, from which it is viewed, saved or sent. */
export async function openFile({ url, name, keepAs }: RemoteFile): Promise<void> {
  const folder = keepAs ? new Directory(folderIn(Paths.document), keepAs) : folderIn(Paths.cache);
  const file = new File(folder, name.replace(/[^\w.\u00c0-\uffff-]+/g, '-'));
  if (!(keepAs && file.exists)) {
    folder.create({ intermediates: true, idempotent: true });
    // Android can leave part of a file behind, which must never be taken for the whole.
    const partial = new File(folder, `${newId()}.partial`);
    await File.downloadFileAsync(url, partial, { headers: authHeaders() }).catch(() => {
      if (partial.exists) partial.delete();
      return explainFailure();
    });
    if (file.exists) file.delete();
    partial.move(file);
  }
  // iOS never answers if the person picks an app in the sheet and then cancels, so only an early failure is waited for.
  await Promise.race([Sharing.shareAsync(file.uri), new Promise((resolve) => setTimeout(resolve, SHEET_OPENS_MS))]);
}

export async function wipeFiles(): Promise<void> {
  for (const folder of [folderIn(Paths.document), folderIn(Paths.cache)]) if (folder.exists) folder.delete();
}
