import { z } from 'zod';
import type { EndpointMap } from '../endpoint';
import { clearable, email, freeText, id, instant, listOf, pageQuery, requiredText } from '../fields';
import { sponsorPage, tier } from './sponsors';

const status = z.enum(['new', 'contacted', 'closed'], 'Choose new, contacted or closed.');

/** The contact's name and e-mail are empty once their account is deleted. */
const enquiry = z.object({
  id,
  eventId: id,
  company: z.string(),
  contactName: z.string(),
  email: z.string(),
  phone: z.string().nullable(),
  /** The same number, spaced for reading. Only in replies whose screen shows it. */
  phoneText: z.string().nullable().optional(),
  message: z.string(),
  tier: tier.nullable(),
  status,
  /** The sponsor that was made from it. */
  sponsorId: id.nullable(),
  createdAt: instant,
});
export type Enquiry = z.output<typeof enquiry>;

const workedEnquiry = enquiry.extend({ notes: z.string() });
export type WorkedEnquiry = z.output<typeof workedEnquiry>;

export const enquiryEndpoints = {
  'POST /enquiries': {
    summary: 'Asks to sponsor an event, and notifies the organizers. Refusal: EVENT_CANCELLED',
    access: 'member',
    body: z.object({
      eventId: id,
      company: requiredText(120, 'Enter the company.'),
      contactName: requiredText(120, 'Enter whom to contact.'),
      email,
      phone: clearable(freeText(40)),
      message: requiredText(2000, 'Say what you have in mind.'),
      tier: clearable(tier),
    }),
    status: 201,
    output: enquiry,
  },
  'GET /events/:id/enquiries/mine': {
    summary: "The caller's enquiries about an event, newest first",
    access: 'member',
    output: listOf(enquiry),
  },
  'GET /events/:id/enquiries': {
    summary: "An event's enquiries, newest first",
    access: 'organizer',
    query: pageQuery.extend({ status: status.optional() }),
    output: listOf(workedEnquiry),
  },
  'GET /enquiries/:id': {
    summary: "One enquiry, with the organizers' notes",
    access: 'organizer',
    output: workedEnquiry,
  },
  'PATCH /enquiries/:id': {
    summary: "Changes an enquiry's status or notes. The sender sees the status only",
    access: 'organizer',
    body: z.object({ status: status.optional(), notes: freeText(5000).optional() }),
    output: workedEnquiry,
  },
  'POST /enquiries/:id/sponsor': {
    summary: 'Makes a sponsor from an enquiry, once, with its contact as representative, and closes the enquiry',
    access: 'organizer',
    body: z.object({ tier }),
    status: 201,
    output: sponsorPage,
  },
} satisfies EndpointMap;
