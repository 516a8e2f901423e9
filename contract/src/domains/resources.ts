import { z } from 'zod';
import type { EndpointMap } from '../endpoint';
import { done, freeText, id, listOf, pageQuery, requiredText } from '../fields';

const kind = z.enum(['file', 'link'], 'Choose a file or a link.');

const resource = z.object({
  id,
  eventId: id,
  title: z.string(),
  kind,
  url: z.string(),
  sizeBytes: z.int().nullable(),
  fileName: z.string().nullable(),
});
export type Resource = z.output<typeof resource>;

const resourceFields = z.object({
  title: requiredText(160, 'Give the resource a title.'),
  kind,
  url: freeText(2000).describe('A web address for a link; for a file, the address that `POST /media` returned'),
});

export const resourceEndpoints = {
  'GET /events/:id/resources': {
    summary: "An event's files and links, in the order they were added",
    access: 'member',
    query: pageQuery,
    output: listOf(resource),
  },
  'POST /events/:id/resources': {
    summary: 'Adds a file or a link',
    access: 'organizer',
    body: resourceFields,
    status: 201,
    output: resource,
  },
  'GET /resources/:id': { summary: 'One resource', access: 'member', output: resource },
  'PATCH /resources/:id': {
    summary: 'Changes a resource',
    access: 'organizer',
    body: resourceFields.partial(),
    output: resource,
  },
  'DELETE /resources/:id': { summary: 'Deletes a resource and its file', access: 'organizer', output: done },
} satisfies EndpointMap;
