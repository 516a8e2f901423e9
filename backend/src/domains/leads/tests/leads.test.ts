import { readSheet } from 'read-excel-file/node';
import { expect, test } from 'vitest';
import { hasPostgres, serverForFile } from '../../../../testing';
import { addSponsor } from '../../../../testing/sponsors';

const server = serverForFile();

async function scene(name = 'Ana Díaz') {
  const event = await server.createEvent();
  const { rep, params } = await addSponsor(server, event);
  const ana = await server.attendee(event, name);
  return {
    event,
    rep,
    params,
    ana,
    share: (body = {}) => ana.call('POST /sponsors/:id/leads', { params, body }),
    scan: (code = ana.registration.qrToken) => rep.call('POST /sponsors/:id/lead-requests', { params, body: { code } }),
    list: async (query = {}) => (await rep.ok('GET /sponsors/:id/leads', { params, query })).items,
    csv: async () => (await rep.call('GET /sponsors/:id/leads.csv', { params })).bytes.toString(),
  };
}

test.runIf(hasPostgres)('twenty simultaneous shares give one lead', async () => {
  const { share, list } = await scene();
  const answers = await Promise.all(Array.from({ length: 20 }, () => share()));
  expect(answers.map((answer) => answer.status).sort()).toEqual([...Array<number>(19).fill(200), 201]);
  expect(await list()).toHaveLength(1);
});

test('a lead holds what was agreed to, until the person shares again', async () => {
  const { ana, share, list } = await scene();
  await share();
  await ana.ok('PATCH /me', { body: { phone: '+1 202 555 0123', company: 'Helix Rail' } });
  expect(await list()).toMatchObject([{ name: 'Ana Díaz', email: ana.email, phone: null }]);
  await share();
  expect(await list({ q: 'helix diaz' })).toMatchObject([{ phone: '+12025550123' }]);
});

test('nobody but a current representative reaches leads, notes or exports', async () => {
  const { event, rep, params, ana, share } = await scene();
  const leadId = (await share()).body.id;
  const rival = await addSponsor(server, event);
  expect(
    (await rival.rep.call('GET /sponsors/:id/leads/:leadId', { params: { ...rival.params, leadId } })).status,
  ).toBe(404);
  await server.organizer.ok('PATCH /sponsors/:id', { params, body: { repUserIds: [] } });
  for (const person of [rival.rep, ana, server.organizer, rep])
    for (const route of [
      'GET /sponsors/:id/leads',
      'GET /sponsors/:id/leads.csv',
      'GET /sponsors/:id/leads.xlsx',
      'GET /sponsors/:id/leads/:leadId',
      'PATCH /sponsors/:id/leads/:leadId',
      'GET /sponsors/:id/leads/:leadId/vcard',
    ] as const)
      expect((await person.call(route, { params: { ...params, leadId } })).status).toBe(403);
});

test('a withdrawn lead leaves list and export, and cannot be asked back', async () => {
  const { ana, params, share, scan, list, csv } = await scene();
  await share();
  expect(await csv()).toContain(ana.email);
  await ana.ok('DELETE /sponsors/:id/leads/mine', { params });
  expect(await list()).toEqual([]);
  expect(await csv()).not.toContain(ana.email);
  expect((await scan()).body).toMatchObject({ outcome: 'already-asked', lead: null });
  expect((await ana.ok('GET /me/shared-contacts')).items).toEqual([]);
});

test('a scan asks once and discloses nothing; once shared it says "Already a lead" and keeps the note', async () => {
  const { ana, rep, params, share, scan, list } = await scene();
  const answers = [(await scan()).body, (await scan(ana.registration.shortCode)).body];
  expect(answers.map((answer) => answer.outcome)).toEqual(['asked', 'already-asked']);
  expect(JSON.stringify(answers)).not.toMatch(new RegExp(`Ana|${ana.email}|${ana.id}`));
  expect((await ana.ok('GET /notifications')).items.filter(({ title }) => title.includes('asks for'))).toHaveLength(1);
  expect(await list()).toEqual([]);
  const leadId = (await share()).body.id;
  await rep.ok('PATCH /sponsors/:id/leads/:leadId', {
    params: { ...params, leadId },
    body: { rating: 'hot', note: 'Demo in April' },
  });
  expect((await scan()).body).toMatchObject({
    message: 'Already a lead',
    lead: { note: 'Demo in April', source: 'scan' },
  });
  expect((await share()).body).not.toHaveProperty('note');
  expect(await list({ q: 'april', rating: 'hot' })).toHaveLength(1);
  expect(await list({ rating: 'unrated' })).toEqual([]);
});

test("the booth link marks its leads, and neither it nor another event's credential scans as a visitor", async () => {
  const { rep, params, share, scan, list } = await scene();
  const { url } = await rep.ok('GET /sponsors/:id/booth', { params });
  const stranger = await server.attendee(await server.createEvent());
  for (const code of [url, stranger.registration.qrToken]) expect((await scan(code)).body.code).toBe('NOT_VALID');
  await share({ code: new URL(url).searchParams.get('code') });
  expect(await list()).toMatchObject([{ source: 'booth' }]);
});

test('after the event, a name that looks like a formula exports as text', async () => {
  const name = '=HYPERLINK("http://a.example","<b>")';
  const { rep, params, share, csv } = await scene(name);
  const leadId = (await share()).body.id;
  server.setTime('2027-04-01T00:00:00Z');
  expect(await csv()).toContain(`"'=HYPERLINK(`);
  const rows = await readSheet((await rep.call('GET /sponsors/:id/leads.xlsx', { params })).bytes);
  expect(rows[1]?.[0]).toBe(name);
  const vcard = await rep.call('GET /sponsors/:id/leads/:leadId/vcard', { params: { ...params, leadId } });
  expect(vcard.bytes.toString()).toContain('\r\nFN:=HYPERLINK("http://a.example"\\,"<b>")\r\n');
});
