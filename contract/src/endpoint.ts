import type { z } from 'zod';

/**
 * Who may call an endpoint. The server enforces it before the handler runs. The last four are judged against the
 * record that `:id` names, or against `eventId` in the body when the path has no id.
 */
export type Access =
  | 'public'
  /** Anyone signed in. */
  | 'member'
  | 'organizer'
  /** Organizers and that event's staff. */
  | 'staff'
  /** Organizers and the person in the record's `userId`. */
  | 'owner'
  /** Organizers and that sponsor's representatives. */
  | 'sponsor-team'
  /** That sponsor's representatives alone. */
  | 'representative';

export interface Endpoint {
  summary: string;
  access: Access;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The request is multipart with a `file` part of at most this many bytes; `body` describes its other fields. */
  uploadLimit?: number;
  /** Every JSON reply is parsed through this schema, so an undeclared field cannot leak. */
  output: z.ZodType | 'file' | 'redirect';
  /** The status of a success. 200 unless given. */
  status?: 201;
}

export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/** Endpoints by method and path. The key is all that the app needs at run time, which keeps zod out of its bundle. */
export type EndpointMap = Record<`${Method} /${string}`, Endpoint>;
