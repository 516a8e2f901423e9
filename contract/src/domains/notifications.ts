import { z } from 'zod';
import type { EndpointMap } from '../endpoint';
import { done, id, instant, listOf, pageQuery, requiredText } from '../fields';

const notification = z.object({
  id,
  userId: id,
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
    output: listOf(notification).extend({ unread: z.int() }),
  },
  'POST /notifications/:id/read': { summary: 'Marks a notification as read', access: 'member', output: done },
  'POST /notifications/read': { summary: 'Marks the whole inbox as read', access: 'member', output: done },
  'POST /devices': {
    summary: "Registers this device's push token, for as long as the auth token in use lasts",
    access: 'member',
    body: z.object({
      token: requiredText(500),
      platform: z.enum(['ios', 'android', 'web'], 'Choose ios, android or web.'),
    }),
    status: 201,
    output: z.object({ id, userId: id, token: z.string(), platform: z.string() }),
  },
  'DELETE /devices': { summary: "Forgets this device's push token", access: 'member', output: done },
  'POST /events/:id/announcements': {
    summary: "Notifies an event's registrants. Refusal: NOT_PUBLISHED",
    access: 'organizer',
    body: z.object({
      title: requiredText(120, 'Give the announcement a title.'),
      body: requiredText(1000, 'Write the message.'),
    }),
    status: 201,
    output: z.object({ recipients: z.int() }),
  },
} satisfies EndpointMap;
