import type { Body } from '@event-companion/contract';
import { newAddress } from '../cast';
import { by, type Example, type Examples, on } from '../example';
import { about, addSponsorOf, enquiryFields } from '../records';
import type { Scene } from '../scene';

const ownLead = ({ rep, sponsor, lead }: Scene): Example<'GET /sponsors/:id/leads/:leadId'> => ({
  as: rep,
  params: { id: sponsor.id, leadId: lead.id },
});

function pageFields({ pictureUrl, documentUrl }: Scene): Body<'PATCH /sponsors/:id'> {
  return {
    tagline: 'Plans that hold',
    description: 'Planning software.',
    booth: 'B4',
    offer: 'Three months free',
    offerUrl: 'https://example.org/offer',
    links: ['https://example.org'],
    logoUrl: pictureUrl,
    bannerUrl: pictureUrl,
    brochures: [{ title: 'Handout', url: documentUrl }],
  };
}

export const sponsorExamples = {
  'GET /events/:id/sponsors': on('event', 'attendee'),
  'POST /events/:id/sponsors': (scene) => ({
    as: scene.organizer,
    ...about(scene.event),
    body: { ...pageFields(scene), name: 'Keelson', tier: 'partner', repEmails: [newAddress()] },
  }),
  'GET /sponsors/:id': on('sponsor', 'attendee'),
  'PATCH /sponsors/:id': (scene) => ({ as: scene.rep, ...about(scene.sponsor), body: pageFields(scene) }),
  'DELETE /sponsors/:id': async (scene) => ({ as: scene.organizer, ...about(await addSponsorOf(scene)) }),
  'GET /logo-look': ({ rep, pictureUrl }) => ({ as: rep, query: { url: pictureUrl } }),
  'GET /events/:id/sponsor-packages': on('event', 'attendee'),
  'PUT /events/:id/sponsor-packages': ({ organizer, event }) => ({
    as: organizer,
    ...about(event),
    body: { tier: 'partner', price: 'On request', benefits: ['A logo in the app'], places: 10 },
  }),
  'DELETE /events/:id/sponsor-packages': ({ organizer, event }) => ({
    as: organizer,
    ...about(event),
    query: { tier: 'partner' },
  }),
  'GET /events/:id/placements': on('event', 'organizer'),
  'PUT /events/:id/placements': ({ organizer, event }) => ({ as: organizer, ...about(event), body: { on: true } }),

  'POST /sponsor-touches': async (scene) => ({
    as: await scene.newAttendee(),
    body: { touches: [{ sponsorId: scene.sponsor.id, measure: 'seen' }] },
  }),
  'GET /sponsors/:id/results': on('sponsor', 'rep'),
  'GET /sponsors/:id/report.pdf': on('sponsor', 'rep'),
  'GET /events/:id/sponsor-results': on('event', 'organizer'),

  'POST /enquiries': async (scene) => ({ as: await scene.newMember(), body: enquiryFields(scene) }),
  'GET /events/:id/enquiries/mine': on('event', 'attendee'),
  'GET /events/:id/enquiries': on('event', 'organizer'),
  'GET /enquiries/:id': on('enquiry', 'organizer'),
  'PATCH /enquiries/:id': ({ organizer, enquiry }) => ({
    as: organizer,
    ...about(enquiry),
    body: { status: 'contacted', notes: 'Rang on Monday.' },
  }),
  'POST /enquiries/:id/sponsor': async (scene) => ({
    as: scene.organizer,
    ...about(await (await scene.newMember()).ok('POST /enquiries', { body: enquiryFields(scene) })),
    body: { tier: 'silver' },
  }),

  'POST /sponsors/:id/leads': async (scene) => ({ as: await scene.newAttendee(), ...about(scene.sponsor), body: {} }),
  'DELETE /sponsors/:id/leads/mine': async (scene) => {
    const as = await scene.newAttendee();
    await as.ok('POST /sponsors/:id/leads', { ...about(scene.sponsor), body: {} });
    return { as, ...about(scene.sponsor) };
  },
  'GET /me/shared-contacts': by('attendee'),
  'GET /sponsors/:id/leads': on('sponsor', 'rep'),
  'GET /sponsors/:id/leads.csv': on('sponsor', 'rep'),
  'GET /sponsors/:id/leads.xlsx': on('sponsor', 'rep'),
  'GET /sponsors/:id/leads/:leadId': ownLead,
  'GET /sponsors/:id/leads/:leadId/vcard': ownLead,
  'PATCH /sponsors/:id/leads/:leadId': (scene) => ({
    ...ownLead(scene),
    body: { rating: 'hot', note: 'Wants a demo.' },
  }),
  'POST /sponsors/:id/lead-requests': async (scene) => ({
    as: scene.rep,
    ...about(scene.sponsor),
    body: { code: (await scene.newAttendee()).registration.qrToken },
  }),
  'GET /sponsors/:id/lead-requests/:requestId': ({ rep, sponsor, leadRequestId }) => ({
    as: rep,
    params: { id: sponsor.id, requestId: leadRequestId },
  }),
  'GET /sponsors/:id/booth': on('sponsor', 'rep'),
  'GET /sponsors/:id/booth.pdf': on('sponsor', 'rep'),
} satisfies Partial<Examples>;
