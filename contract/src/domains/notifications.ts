import { z } from 'zod';
import type { EndpointMap } from '../endpoint';
import { id, instant, listOf, pageQuery } from '../fields';

const notification = z.object({
  id,
  title: z.string(),
  body: z.string(),
  target: z.string(),
  createdAt: instant,
  readAt: instant.nullable(),
});
export type Notification = z.output<typeof notification>;

export const notificationEndpoints = {
  'GET /notifications': {
    summary: "The caller's inbox, newest first",
    access: 'member',
    query: pageQuery,
    output: listOf(notification),
  },
} satisfies EndpointMap;
