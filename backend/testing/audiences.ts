import type { Route } from '@event-companion/contract';

/** From `attendee` on, they are checked in at the event. */
export const ROLES = [
  'signed out',
  'unregistered member',
  "another event's staff",
  'organizer',
  'attendee',
  'staff',
  'speaker',
  'another speaker',
  'representative',
  "another sponsor's representative",
] as const;
export type Role = (typeof ROLES)[number];

const MEMBERS = ROLES.slice(1);
const REGISTERED = ROLES.slice(4);

/**
 * Who gets through, besides the person whose record it is. It is written from the product's rules and never reads the
 * contract's `access`. An endpoint that is not named here is for organizers alone.
 */
const AUDIENCES: [roles: readonly Role[], routes: Route[]][] = [
  [
    ROLES,
    [
      'GET /health',
      'GET /chapter',
      'GET /openapi.json',
      'GET /auth/google/start',
      'GET /auth/google/callback',
      'POST /auth/google/token',
      'POST /auth/google',
      // These two are protected by an address that cannot be guessed.
      'GET /media/:name',
      'GET /calendars/:secret/agenda.ics',
    ],
  ],
  [
    MEMBERS,
    [
      // The caller's own things.
      'GET /me',
      'PATCH /me',
      'DELETE /me',
      'POST /auth/sign-out',
      'POST /media',
      'POST /devices',
      'DELETE /devices',
      'GET /notifications',
      'POST /notifications/read',
      'POST /notifications/:id/read',
      'GET /me/registrations',
      'GET /me/waitlist',
      'GET /me/agenda',
      'GET /me/agenda.ics',
      'GET /me/calendar-feed',
      'DELETE /me/calendar-feed',
      'GET /me/shared-contacts',
      'GET /me/certificates',
      'GET /me/blocks',
      'DELETE /me/blocks/:personId',
      'GET /connections',
      'GET /connections/unread',
      'POST /events/:id/registrations',
      'POST /events/:id/waitlist',
      'DELETE /events/:id/waitlist/mine',
      'GET /events/:id/bookings/mine',
      'DELETE /sessions/:id/waitlist',
      'GET /sessions/:id/rating',
      'POST /enquiries',
      'GET /events/:id/enquiries/mine',
      'POST /sponsor-touches',
      'POST /sponsors/:id/leads',
      'DELETE /sponsors/:id/leads/mine',
      // What the chapter publishes.
      'GET /timezones',
      'GET /logo-look',
      'GET /news',
      'GET /events',
      'GET /events/:id',
      'GET /events/:id/event.ics',
      'GET /events/:id/sessions',
      'GET /events/:id/programme',
      'GET /events/:id/programme/descriptions',
      'GET /events/:id/seats',
      'GET /events/:id/speakers',
      'GET /events/:id/sponsors',
      'GET /events/:id/sponsor-packages',
      'GET /events/:id/news',
      'GET /events/:id/resources',
      'GET /events/:id/photos',
      'GET /events/:id/polls',
      'GET /sessions/:id',
      'GET /sessions/:id/questions',
      'GET /speakers/:id',
      'GET /speakers/:id/questions',
      'GET /sponsors/:id',
      'GET /resources/:id',
      'GET /polls/:id',
    ],
  ],
  [
    REGISTERED,
    [
      'POST /sessions/:id/bookings',
      'POST /sessions/:id/waitlist',
      'POST /attendance',
      'PUT /sessions/:id/rating',
      'POST /polls/:id/responses',
      'POST /connections',
    ],
  ],
  [
    [...REGISTERED, 'organizer'],
    [
      'GET /events/:id/attendees',
      'GET /people/:id',
      'POST /sessions/:id/questions',
      'PUT /me/blocks/:personId',
      'POST /reports',
    ],
  ],
  [
    ['staff', 'organizer'],
    [
      'POST /checkins',
      'DELETE /registrations/:id/checkin',
      'DELETE /events/:id/scans/:scanId',
      'POST /events/:id/walk-ins',
      'GET /events/:id/door',
      'GET /events/:id/door-list',
      'GET /events/:id/registrations',
      'GET /events/:id/registrations/counts',
      'GET /events/:id/attendance',
      'GET /sessions/:id/attendance',
      'POST /sessions/:id/attendance',
      'POST /bookings/:id/attendance',
      'DELETE /bookings/:id/attendance',
      'GET /sessions/:id/roster',
      'GET /sessions/:id/room-code.pdf',
      'GET /events/:id/room-codes.pdf',
    ],
  ],
  [
    ['speaker', 'organizer'],
    ['PATCH /speakers/:id', 'PUT /questions/:id/answer'],
  ],
  [
    ['representative', 'organizer'],
    [
      'PATCH /sponsors/:id',
      'GET /sponsors/:id/results',
      'GET /sponsors/:id/report.pdf',
      'GET /sponsors/:id/booth',
      'GET /sponsors/:id/booth.pdf',
    ],
  ],
  [
    ['representative'],
    [
      'GET /sponsors/:id/leads',
      'GET /sponsors/:id/leads.csv',
      'GET /sponsors/:id/leads.xlsx',
      'GET /sponsors/:id/leads/:leadId',
      'GET /sponsors/:id/leads/:leadId/vcard',
      'PATCH /sponsors/:id/leads/:leadId',
      'POST /sponsors/:id/lead-requests',
      'GET /sponsors/:id/lead-requests/:requestId',
    ],
  ],
  [
    // A connection is closed to all but its two people, organizers included.
    [],
    [
      'GET /connections/:id',
      'PATCH /connections/:id',
      'DELETE /connections/:id',
      'GET /connections/:id/messages',
      'POST /connections/:id/messages',
      'POST /connections/:id/read',
    ],
  ],
];

export function audienceOf(route: Route): readonly Role[] {
  return AUDIENCES.find(([, routes]) => routes.includes(route))?.[0] ?? ['organizer'];
}
