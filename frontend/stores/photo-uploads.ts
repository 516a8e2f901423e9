import { create } from 'zustand';
import { api, type PickedFile } from '@/services/api';
import { ApiError } from '@/services/api-error';
import { newId } from '@/services/new-id';
import { refresh } from '@/services/query-client';
import { onSignOut } from './account';

export interface PhotoUpload {
  id: string;
  eventId: string;
  file: PickedFile;
  state: 'waiting' | 'added' | 'failed';
  /** The fraction of the file that has been sent. */
  sent: number;
  /** Set once the server has the file, so that a retry neither sends it again nor adds the photo twice. */
  url?: string;
  error?: ApiError;
}

/** Outside the screen, so that uploads carry on, and their failures wait, while the organizer is elsewhere. */
export const usePhotoUploads = create<{ uploads: PhotoUpload[] }>(() => ({ uploads: [] }));

function change(update: (uploads: PhotoUpload[]) => PhotoUpload[]): void {
  usePhotoUploads.setState(({ uploads }) => ({ uploads: update(uploads) }));
}

function note(id: string, changes: Partial<PhotoUpload>): void {
  change((uploads) => uploads.map((upload) => (upload.id === id ? { ...upload, ...changes } : upload)));
}

async function send({ id, eventId, file, url: stored }: PhotoUpload): Promise<void> {
  try {
    const onProgress = (sent: number): void => note(id, { sent });
    const url = stored ?? (await api('POST /media', { file, query: { kind: 'picture' }, onProgress })).url;
    note(id, { url });
    await api('POST /events/:id/photos', { params: { id: eventId }, body: { url } });
    note(id, { state: 'added' });
    void refresh(`/events/${eventId}/photos`);
  } catch (error) {
    note(id, { state: 'failed', error: error instanceof ApiError ? error : ApiError.offline() });
  }
}

const nextWaiting = (): PhotoUpload | undefined =>
  usePhotoUploads.getState().uploads.find(({ state }) => state === 'waiting');

let sending = false;

/** One at a time: on a venue's Wi-Fi, photos sent together would time out together. */
async function sendWaiting(): Promise<void> {
  if (sending) return;
  sending = true;
  for (let next = nextWaiting(); next; next = nextWaiting()) await send(next);
  sending = false;
  change((uploads) => uploads.filter(({ state }) => state !== 'added'));
}

export function uploadPhotos(eventId: string, files: PickedFile[]): void {
  const added = files.map((file): PhotoUpload => ({ id: newId(), eventId, file, state: 'waiting', sent: 0 }));
  change((uploads) => [...uploads, ...added]);
  void sendWaiting();
}

export function retryUploads(failed: PhotoUpload[]): void {
  for (const { id } of failed) note(id, { state: 'waiting', sent: 0, error: undefined });
  void sendWaiting();
}

export function discardUploads(failed: PhotoUpload[]): void {
  change((uploads) => uploads.filter((upload) => !failed.some(({ id }) => id === upload.id)));
}

export function countUnsentPhotos(): number {
  return usePhotoUploads.getState().uploads.filter(({ state }) => state !== 'added').length;
}

onSignOut(() => change(() => []));
