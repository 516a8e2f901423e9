import type { Body, SponsorPage } from '@event-companion/contract';
import type { Person } from './person';
import type { TestServer } from './test-server';

/** A gold sponsor of the event with one representative. `params` names it in a call. */
export async function addSponsor(
  server: TestServer,
  event: { id: string },
  fields: Partial<Body<'POST /events/:id/sponsors'>> = {},
): Promise<{ sponsor: SponsorPage; rep: Person; params: { id: string } }> {
  const rep = await server.signIn();
  const body = { name: 'Nordvek', tier: 'gold' as const, repUserIds: [rep.id], ...fields };
  const sponsor = await server.organizer.ok('POST /events/:id/sponsors', { params: { id: event.id }, body });
  return { sponsor, rep, params: { id: sponsor.id } };
}

/** Uploads an SVG of one shape on a clear ground, and returns its address. */
export async function uploadLogo(person: Person, width: number, height: number, ink = '#2a4b9b'): Promise<string> {
  const shape = `<ellipse cx="${width / 2}" cy="${height / 2}" rx="${width / 2}" ry="${height / 2}" fill="${ink}"/>`;
  const content = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${shape}</svg>`;
  return (await person.ok('POST /media', { query: { kind: 'logo' }, file: { name: 'logo.svg', content } })).url;
}
