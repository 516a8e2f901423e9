import { z } from 'zod';
import type { EndpointMap } from '../endpoint';
import { clearable, done, id, instant, listOf, mediaUrl, pageQuery, requiredText } from '../fields';

const newsPost = z.object({
  id,
  /** Null for the news of the whole chapter. */
  eventId: id.nullable(),
  title: z.string(),
  body: z.string(),
  imageUrl: z.string().nullable(),
  publishedAt: instant,
});
export type NewsPost = z.output<typeof newsPost>;

const postFields = z.object({
  title: requiredText(160, 'Give the post a title.'),
  body: requiredText(10_000, 'Write the post.'),
  imageUrl: clearable(mediaUrl),
});

const feed = { access: 'member', query: pageQuery, output: listOf(newsPost) } as const;
const publish = { access: 'organizer', body: postFields, status: 201, output: newsPost } as const;

export const newsEndpoints = {
  'GET /news': { summary: "The chapter's own news, latest first", ...feed },
  'POST /news': { summary: 'Publishes a post for the whole chapter', ...publish },
  'GET /events/:id/news': { summary: "An event's news, latest first", ...feed },
  'POST /events/:id/news': { summary: 'Publishes a post about an event', ...publish },
  'GET /news/:id': { summary: 'One post, for its editor', access: 'organizer', output: newsPost },
  'PATCH /news/:id': { summary: 'Changes a post', access: 'organizer', body: postFields.partial(), output: newsPost },
  'DELETE /news/:id': { summary: 'Deletes a post and its picture', access: 'organizer', output: done },
} satisfies EndpointMap;
