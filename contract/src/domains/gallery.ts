import { z } from 'zod';
import type { EndpointMap } from '../endpoint';
import { done, id, instant, listOf, mediaUrl, pageQuery } from '../fields';

const photo = z.object({ id, eventId: id, url: z.string(), width: z.int(), height: z.int(), uploadedAt: instant });
export type Photo = z.output<typeof photo>;

export const galleryEndpoints = {
  'GET /events/:id/photos': {
    summary: "An event's photos, latest first",
    access: 'member',
    query: pageQuery,
    output: listOf(photo),
  },
  'POST /events/:id/photos': {
    summary: 'Adds an uploaded picture to the gallery. Repeating it answers 200 with the same photo',
    access: 'organizer',
    body: z.object({ url: mediaUrl }),
    status: 201,
    output: photo,
  },
  'DELETE /photos/:id': { summary: 'Deletes a photo and its file', access: 'organizer', output: done },
} satisfies EndpointMap;
