import { z } from 'zod';
import type { EndpointMap } from '../endpoint';
import { wholeNumber } from '../fields';
import { MAX_UPLOAD_BYTES } from '../shared/media';

const media = z.object({ url: z.string(), sizeBytes: z.int(), width: z.int().nullable(), height: z.int().nullable() });

export const mediaEndpoints = {
  'POST /media': {
    summary: 'Stores a picture, a logo (trimmed to its ink) or a document',
    access: 'member',
    query: z.object({ kind: z.enum(['picture', 'logo', 'document']).optional() }),
    uploadLimit: MAX_UPLOAD_BYTES,
    status: 201,
    output: media,
  },
  'GET /media/:name': {
    summary: 'A stored file. A picture comes in the smallest kept size that is at least `w` pixels wide',
    access: 'public',
    query: z.object({ w: wholeNumber(1, 10_000).optional() }),
    output: 'file',
  },
} satisfies EndpointMap;
