import { expect, test } from 'vitest';
import { serverForFile } from '../../../../testing';
import { pdfPages } from '../../../../testing/pdf-text';
import type { Person } from '../../../../testing/person';
import { addSponsor, uploadLogo } from '../../../../testing/sponsors';

const server = serverForFile();
const see = (person: Person, ...ids: string[]) =>
  person.ok('POST /sponsor-touches', {
    body: { touches: ids.map((sponsorId) => ({ sponsorId, measure: 'seen' as const })) },
  });

test("a person counts once a day in the event's zone, and a sponsor's own representative never", async () => {
  const event = await server.createEvent({ timezone: 'Asia/Kolkata' });
  const [{ rep, params }, rival, ana] = [
    await addSponsor(server, event),
    await addSponsor(server, event, { name: 'Orbita' }),
    await server.signIn(),
  ];
  server.setTime('2027-03-18T18:20:00Z');
  await see(ana, params.id, params.id, event.id);
  await see(ana, params.id);
  await see(rep, params.id, rival.params.id);
  server.setTime('2027-03-18T18:40:00Z');
  await see(ana, params.id);
  await ana.ok('POST /sponsors/:id/leads', { params });

  const results = await rep.ok('GET /sponsors/:id/results', { params });
  expect(results.days).toMatchObject([
    { label: 'Thu 18 March', seen: 1, leads: 0 },
    { label: 'Fri 19 March', seen: 1, leads: 1 },
  ]);
  expect(results.leadsByHour?.hours[0]).toEqual({ label: '00:00', value: 1 });
  const table = await server.organizer.ok('GET /events/:id/sponsor-results', { params: { id: event.id } });
  expect(table.items).toMatchObject([{ totals: { seen: 2, leads: 1 } }, { totals: { seen: 1, leads: 0 } }]);
  expect((await rival.rep.call('GET /sponsors/:id/report.pdf', { params })).status).toBe(403);
});

test('a deleted account takes its lead along and leaves the counts', async () => {
  const [{ rep, params }, ana] = [await addSponsor(server, await server.createEvent()), await server.signIn()];
  await see(ana, params.id);
  await ana.ok('POST /sponsors/:id/leads', { params });
  await ana.ok('DELETE /me');
  expect((await rep.ok('GET /sponsors/:id/results', { params })).totals).toMatchObject({ seen: 1, leads: 0 });
});

test('the report is one page, keeps the name as text, and names no lead', async () => {
  const [name, ana] = ['<b>Dvořák</b> =SUM(1)', await server.signIn('Ana Díaz')];
  const { rep, params } = await addSponsor(server, await server.createEvent(), {
    name,
    logoUrl: await uploadLogo(ana, 300, 60, '#fff'),
  });
  await ana.ok('POST /sponsors/:id/leads', { params });
  const pages = await pdfPages((await rep.call('GET /sponsors/:id/report.pdf', { params })).bytes);
  expect(pages).toHaveLength(1);
  expect(pages[0]?.replaceAll(' ', '')).toContain(name.replaceAll(' ', ''));
  expect(pages[0]).not.toContain('Díaz');
});
