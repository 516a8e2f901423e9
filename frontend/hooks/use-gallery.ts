import type { Photo } from '@event-companion/contract';
import { pickPictures } from '@/services/pick-pictures';
import { uploadPhotos } from '@/stores/photo-uploads';
import { type Action, type ApiAction, type Loadable, useAction, useApiAction, useApiList } from './use-api';
import { useTopic } from './use-live';

export function usePhotos(eventId: string): Loadable<Photo[]> {
  useTopic(`event:${eventId}`);
  return useApiList('GET /events/:id/photos', { params: { id: eventId } }, { saved: 'cache' });
}

/** Opens the photo library and starts uploading what is chosen. It is busy while a phone shrinks the photos. */
export function useAddPhotos(): Action<string, void> {
  return useAction(async (eventId: string) => uploadPhotos(eventId, await pickPictures({ many: true })));
}

export function useDeletePhoto(eventId: string): ApiAction<'DELETE /photos/:id'> {
  return useApiAction('DELETE /photos/:id', { refresh: [`/events/${eventId}/photos`] });
}
