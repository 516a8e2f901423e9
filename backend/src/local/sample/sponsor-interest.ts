import type { SponsorTouch } from '@event-companion/contract';
import type { Congress, Credentials } from './congress';
import type { SponsorIds } from './sponsors';
import { chance, nth } from './stage';

const REACH: Record<SponsorTouch['measure'], number> = { seen: 1, visits: 0.55, linkTaps: 0.25, offerTaps: 0.15 };

/** Interest grows towards the event, and higher tiers get more of it. */
export async function browseSponsors({ stage, members }: Congress, sponsors: SponsorIds): Promise<void> {
  for (const [step, visitors] of [2, 3, 5, 8, 20].entries()) {
    stage.on(step - 4, '09:50');
    for (const [index, member] of members.slice(0, visitors).entries()) {
      const touches = Object.values(sponsors).flatMap((sponsorId, rank) =>
        (Object.keys(REACH) as SponsorTouch['measure'][])
          .filter((measure) => chance(step, index, rank) < REACH[measure] * (1 - rank * 0.11))
          .map((measure) => ({ sponsorId, measure })),
      );
      await member.call('POST /sponsor-touches', { body: { touches } });
    }
  }
}

const NOTES = [
  { rating: 'hot', note: 'Replacing their planning tool this spring. Wants a demo for the PMO.' },
  { rating: 'warm', note: 'Asked about importing old schedules. Send the guide.' },
  { rating: 'cold', note: 'Happy with what they have.' },
  { rating: 'hot', note: 'Tender opens next month. Call on Monday.' },
] as const;

/** Returns the id of a lead with a rating and a note. */
export async function collectLeads(
  congress: Congress,
  sponsors: SponsorIds,
  credentials: Credentials,
): Promise<string> {
  const { stage, attendee, sponsor, members } = congress;
  const params = { id: sponsors.nordvek };
  const { url: boothCode } = await sponsor.call('GET /sponsors/:id/booth', { params });
  const minutesOpen = (+stage.now - +stage.instant(0, '08:30')) / 60_000;
  let leadId = '';
  for (const [index, member] of members.slice(2, 16).entries()) {
    const early = index < 3;
    if (early) stage.on(index - 3, '15:10');
    else stage.on(0, '08:30', (minutesOpen * (index - 3 + chance(index))) / 11);
    const scanned = !early && index % 3 === 0 && credentials.get(member)?.qrToken;
    if (scanned) await sponsor.call('POST /sponsors/:id/lead-requests', { params, body: { code: scanned } });
    const body = early || scanned ? {} : { code: boothCode };
    const lead = await member.call('POST /sponsors/:id/leads', { params, body });
    if (index % 2 === 1) continue;
    leadId = lead.id;
    await sponsor.call('PATCH /sponsors/:id/leads/:leadId', {
      params: { ...params, leadId },
      body: nth(NOTES, index / 2),
    });
  }
  stage.minutesAgo(35);
  for (const member of [attendee, ...members.slice(4, 8)])
    await member.call('POST /sponsors/:id/leads', { params: { id: sponsors.planora }, body: {} });
  for (const member of members.slice(8, 10))
    await member.call('POST /sponsors/:id/leads', { params: { id: sponsors.arcline }, body: {} });
  return leadId;
}

// prettier-ignore
const ENQUIRIES = [
  { company: 'Granita Construction', tier: 'platinum', status: 'closed', message: 'Is the keynote still available to sponsor?', notes: 'Platinum is taken. They want first refusal next year.' },
  { company: 'Tallis Software', tier: 'gold', status: 'contacted', message: 'We would like a booth and, if possible, a short demo slot.', notes: 'Sent the floor plan. They are waiting for budget approval.' },
  { company: 'Bluegate Bank', tier: 'silver', status: 'new', message: 'Could we still get a table for the second day? We are hiring project managers.', notes: '' },
] as const;

/** Returns the id of the newest, which nobody has answered. */
export async function receiveEnquiries({ stage, params, organizer, members }: Congress): Promise<string> {
  let id = '';
  for (const [index, { status, notes, ...fields }] of ENQUIRIES.entries()) {
    stage.on(index * 9 - 19, '14:25');
    const { name: contactName, email, call } = nth(members, nth([7, 5, 3], index));
    ({ id } = await call('POST /enquiries', { body: { ...fields, eventId: params.id, contactName, email } }));
    if (notes) await organizer.call('PATCH /enquiries/:id', { params: { id }, body: { status, notes } });
  }
  return id;
}
