import { z } from 'zod';
import type { EndpointMap } from '../endpoint';
import { clearable, done, freeText, id, instant, listOf, requiredText, searchQuery } from '../fields';
import { sponsorBrand } from './sponsors';

const rating = z.enum(['hot', 'warm', 'cold'], 'Choose hot, warm or cold.');
export type LeadRating = z.output<typeof rating>;

/** The four fields as they stood when the person shared them. */
const contact = z.object({
  name: z.string(),
  company: z.string().nullable(),
  email: z.string(),
  phone: z.string().nullable(),
  /** The same number, spaced for reading. Only in replies whose screen shows it. */
  phoneText: z.string().nullable().optional(),
});
export type LeadContact = z.output<typeof contact>;

const ownLead = contact.extend({ id, sponsorId: id, userId: id, createdAt: instant });

const lead = ownLead.extend({ source: z.enum(['page', 'booth', 'scan']), rating: rating.nullable(), note: z.string() });
export type Lead = z.output<typeof lead>;

const sharedContact = z.object({
  sponsor: sponsorBrand,
  eventTitle: z.string(),
  /** Null while the sponsor's request waits for an answer. */
  shared: contact.nullable(),
  since: instant,
});
export type SharedContact = z.output<typeof sharedContact>;

/** A request that was declined looks the same as one that waits. */
const leadRequest = z.object({ id, lead: lead.nullable() });

const scanResult = z.object({
  outcome: z.enum(['asked', 'already-asked', 'already-lead']),
  message: z.string(),
  requestId: id.nullable(),
  lead: lead.nullable(),
});
export type LeadScan = z.output<typeof scanResult>;

export const leadEndpoints = {
  'POST /sponsors/:id/leads': {
    summary: "Shares the caller's name, company, e-mail and phone. Sharing again updates them. Refusal: OWN_SPONSOR",
    access: 'member',
    /** `code` is the booth code that led here. It only marks where the lead came from. */
    body: z.object({ code: freeText(300).optional() }),
    status: 201,
    output: ownLead,
  },
  'DELETE /sponsors/:id/leads/mine': {
    summary: "Withdraws the caller's contact, or declines the sponsor's request. The sponsor cannot ask again",
    access: 'member',
    output: done,
  },
  'GET /me/shared-contacts': {
    summary: 'The sponsors that the caller shared with or is asked by',
    access: 'member',
    output: listOf(sharedContact),
  },
  'GET /sponsors/:id/leads': {
    summary: "A sponsor's leads, newest first",
    access: 'representative',
    query: searchQuery.extend({ rating: rating.or(z.literal('unrated')).optional() }),
    output: listOf(lead),
  },
  'GET /sponsors/:id/leads.csv': { summary: 'All leads as CSV', access: 'representative', output: 'file' },
  'GET /sponsors/:id/leads.xlsx': { summary: 'All leads as a workbook', access: 'representative', output: 'file' },
  'GET /sponsors/:id/leads/:leadId': { summary: 'One lead', access: 'representative', output: lead },
  'PATCH /sponsors/:id/leads/:leadId': {
    summary: "Rates a lead or changes its note, which only the sponsor's representatives see",
    access: 'representative',
    body: z.object({ rating: clearable(rating), note: freeText(2000).optional() }),
    output: lead,
  },
  'GET /sponsors/:id/leads/:leadId/vcard': { summary: 'A lead as a vCard', access: 'representative', output: 'file' },
  'POST /sponsors/:id/lead-requests': {
    summary: 'Asks the holder of a credential, once ever, to share their contact. Refusals: NOT_VALID, OWN_SPONSOR',
    access: 'representative',
    body: z.object({ code: requiredText(300, 'Scan or type a code.') }),
    output: scanResult,
  },
  'GET /sponsors/:id/lead-requests/:requestId': {
    summary: 'A request, with its lead once the person agrees',
    access: 'representative',
    output: leadRequest,
  },
  'GET /sponsors/:id/booth': {
    summary: 'The link in the booth QR code',
    access: 'sponsor-team',
    output: z.object({ url: z.string() }),
  },
  'GET /sponsors/:id/booth.pdf': {
    summary: 'The booth QR code as an A4 poster',
    access: 'sponsor-team',
    output: 'file',
  },
} satisfies EndpointMap;

export interface LeadSignals {
  /** To the person whose credential a representative has just scanned. */
  'lead:asked': { sponsorId: string; sponsorName: string };
}
