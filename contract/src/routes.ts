import type { z } from 'zod';
import { chapterEndpoints } from './domains/chapter';
import { accountEndpoints } from './domains/accounts';
import { mediaEndpoints } from './domains/media';
import { eventEndpoints } from './domains/events';
import { questionEndpoints } from './domains/questions';
import { registrationEndpoints } from './domains/registrations';
import { notificationEndpoints } from './domains/notifications';
import { doorEndpoints } from './domains/door';
import { attendeeEndpoints } from './domains/attendees';
import { sessionEndpoints } from './domains/sessions';
import { bookingEndpoints } from './domains/bookings';
import { speakerEndpoints } from './domains/speakers';
import { sponsorEndpoints } from './domains/sponsors';
import { sponsorResultEndpoints } from './domains/sponsor-results';
import { enquiryEndpoints } from './domains/enquiries';
import { leadEndpoints } from './domains/leads';
import { newsEndpoints } from './domains/news';
import { resourceEndpoints } from './domains/resources';
import { galleryEndpoints } from './domains/gallery';
import { pollEndpoints } from './domains/polls';
import { certificateEndpoints } from './domains/certificates';
import { networkingEndpoints } from './domains/networking';
import { chatEndpoints } from './domains/chat';
import { signInEndpoints } from './domains/sign-in';

const domains = [
  chapterEndpoints,
  accountEndpoints,
  mediaEndpoints,
  eventEndpoints,
  registrationEndpoints,
  notificationEndpoints,
  doorEndpoints,
  attendeeEndpoints,
  sessionEndpoints,
  bookingEndpoints,
  speakerEndpoints,
  questionEndpoints,
  sponsorEndpoints,
  sponsorResultEndpoints,
  enquiryEndpoints,
  leadEndpoints,
  newsEndpoints,
  resourceEndpoints,
  galleryEndpoints,
  pollEndpoints,
  certificateEndpoints,
  networkingEndpoints,
  chatEndpoints,
  signInEndpoints,
] as const;

type Merged<Parts> = Parts extends readonly [infer First, ...infer Rest] ? First & Merged<Rest> : unknown;

export type Endpoints = Merged<typeof domains>;
export const endpoints = Object.assign({}, ...domains) as Endpoints;

export type Route = keyof Endpoints;
export type ReadRoute = Extract<Route, `GET ${string}`>;

type ParamNames<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;
export type Params<R extends Route> = Record<ParamNames<R>, string>;

/** One part of a route's request or reply, before and after its schema has parsed it. */
export type Unparsed<R extends Route, Part extends string> =
  Endpoints[R] extends Record<Part, infer Schema extends z.ZodType> ? z.input<Schema> : undefined;
export type Parsed<R extends Route, Part extends string> =
  Endpoints[R] extends Record<Part, infer Schema extends z.ZodType> ? z.output<Schema> : undefined;

/** What a client sends to a route, and what it gets back. */
export type Body<R extends Route> = Unparsed<R, 'body'>;
export type Query<R extends Route> = Unparsed<R, 'query'>;
export type Reply<R extends Route> = Parsed<R, 'output'>;
