import { usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';
import { usePhotoUploads } from '@/stores/photo-uploads';
import { toast, toastProblem, toastPush } from '@/stores/toast';
import { counted } from '@/utils/format';
import { goTo } from '@/utils/navigate';
import { useCloseGuard } from './use-close-guard';

const galleryOf = (eventId: string): string => `/console/events/${eventId}/gallery`;

/** Away from the gallery, says that its photos are still uploading, and then how that ended. */
export function useUploadWatch(): void {
  const sendingTo = usePhotoUploads(({ uploads }) => uploads.find(({ state }) => state === 'waiting')?.eventId);
  const unfinished = usePhotoUploads(({ uploads }) => uploads.some(({ state }) => state !== 'added'));
  const path = usePathname();
  const latest = useRef<string>(undefined);
  const unwatched = sendingTo && path !== galleryOf(sendingTo) ? sendingTo : undefined;
  useCloseGuard(unfinished);

  useEffect(() => {
    if (!unwatched) return;
    const notice = { title: 'Photos are still uploading', body: 'Keep the app open until they are done.' };
    toastPush(notice, () => goTo(galleryOf(unwatched)));
  }, [unwatched]);

  useEffect(() => {
    const ended = sendingTo ? undefined : latest.current;
    latest.current = sendingTo;
    if (!ended || path === galleryOf(ended)) return;
    const failed = usePhotoUploads.getState().uploads.filter(({ state }) => state === 'failed');
    if (!failed[0]) return toast('Photos added');
    const gallery = galleryOf(failed[0].eventId);
    toastProblem(`${counted(failed.length, 'photo was', 'photos were')} not added. See why`, () => goTo(gallery));
  }, [sendingTo, path]);
}
