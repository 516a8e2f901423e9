import { expect, test } from 'vitest';
import { serverForFile } from '../../../../testing';
import { inbox, Scene } from './scene';

const server = serverForFile();

const talk = (guid: string, title: string, start: string, rest = ''): string =>
  `<event guid="${guid}" id="1"><date>2027-03-18T${start}:00+01:00</date><duration>01:00</duration><title>${title}</title>${rest}</event>`;
const ANA = '<persons><person id="7">Ana Díaz</person></persons>';
const schedule = (talks: string[], bio = 'Plans things.'): string => `<?xml version="1.0"?>
<schedule><conference><time_zone_name>Europe/Madrid</time_zone_name></conference>
<persons><person id="7"><name>Ana Díaz</name><biography>&lt;p&gt;${bio}&lt;/p&gt;</biography></person></persons>
<day date="2027-03-18"><room name="Hall A">${talks.join('\n')}</room></day></schedule>`;

test('XML: escaped, CDATA and inline HTML become text, and a plain < stays', async () => {
  const scene = await Scene.open(server);
  const file = schedule([
    talk(
      'a',
      'R&amp;D &#8211; 007',
      '09:00',
      `${ANA}<abstract>&lt;p&gt;One &amp;amp; two&lt;/p&gt;&lt;ul&gt;&lt;li&gt;Three&lt;/li&gt;&lt;/ul&gt;</abstract>`,
    ),
    talk(
      'b',
      '2027',
      '10:00',
      '<abstract><![CDATA[<p>See <a href="https://example.org">this</a><script>x()</script></p>]]></abstract>',
    ),
    talk('c', 'Inline', '11:00', '<description><p>Very <b>bold</b> plans</p></description>'),
    talk('d', 'Maths', '12:00', '<abstract>If 0&lt;p&lt;1 and q&gt;2</abstract>'),
  ]);
  expect(await scene.import(file, { query: { dryRun: true } })).toMatchObject({ added: 4, newSpeakers: 1 });
  expect(await scene.sessions()).toEqual([]);
  await scene.import(file);
  expect((await scene.sessions()).map(({ title, description }) => [title, description])).toEqual([
    ['R&D – 007', 'One & two\n\n• Three'],
    ['2027', 'See this (https://example.org)'],
    ['Inline', 'Very bold plans'],
    ['Maths', 'If 0<p<1 and q>2'],
  ]);
});

test('JSON: a talk across midnight, public_name, stray spaces, and a problem by position', async () => {
  const scene = await Scene.open(server);
  const late = { guid: 'a', title: ' Night  owls ', date: '2027-03-18T23:00:00+01:00', duration: '01:30', track: null };
  const rooms = {
    Tent: [{ ...late, persons: [{ id: 1, public_name: 'owl' }] }, { guid: 'b', title: 'Undated' }, null],
  };
  const result = await scene.import(JSON.stringify({ schedule: { conference: { days: [{ rooms }] } } }));
  expect(result.problems).toEqual([
    { row: 2, message: '“Undated”: It has no start time.' },
    { row: 3, message: 'It has no title.' },
  ]);
  expect(await scene.sessions()).toMatchObject([
    { title: 'Night owls', room: 'Tent', endsAt: '2027-03-18T23:30:00.000Z', speakers: [{ name: 'owl' }] },
  ]);
});

test('an older schedule without instants puts the small hours on the next day', async () => {
  const scene = await Scene.open(server);
  await scene.import(`<schedule><conference><day_change>05:00</day_change></conference><day date="2027-03-18"><room name="Bar">
    <event id="1"><start>01:00</start><duration>00:30</duration><title>Quiz</title></event></room></day></schedule>`);
  expect((await scene.titled('Quiz')).startsAt).toBe('2027-03-19T00:00:00.000Z');
});

test('a revision keeps ids, bookings and edits made here, and sends each person one notification', async () => {
  const scene = await Scene.open(server);
  await scene.import(
    schedule([talk('a', 'A', '09:00', ANA), talk('b', 'B', '10:00'), talk('c', 'C', '11:00'), talk('d', 'D', '12:00')]),
  );
  const [a, b, c] = [await scene.titled('A'), await scene.titled('B'), await scene.titled('C')];
  const handMade = await scene.add('Dinner', '20:00', '22:00');
  await scene.change(a, { room: 'Hall Z', seats: 5 });
  const speaker = { params: { id: a.speakerIds[0] ?? '' } };
  await server.organizer.ok('PATCH /speakers/:id', { ...speaker, body: { email: 'ana@example.org' } });
  await (
    await server.signIn('Ana', 'ana@example.org')
  ).ok('PATCH /speakers/:id', { ...speaker, body: { bio: 'My own words.' } });
  const [holder, bystander] = [await scene.holder(a, b, c), await scene.holder()];

  const revision = schedule(
    [talk('a', 'A2', '10:30', ANA), talk('b', 'B', '10:00'), talk('d', 'D', '13:00'), talk('e', 'E', '15:00')],
    'Newer.',
  );
  const counts = { added: 1, updated: 2, unchanged: 1, cancelled: 1, notified: 2, newlyClashing: 1 };
  expect(await scene.import(revision, { query: { dryRun: true } })).toMatchObject(counts);
  expect(await scene.import(revision)).toMatchObject(counts);
  expect(await scene.import(revision)).toMatchObject({ added: 0, updated: 0, unchanged: 4, cancelled: 0 });

  expect(await scene.titled('A2')).toMatchObject({
    id: a.id,
    room: 'Hall Z',
    seatsLeft: 4,
    startsAt: '2027-03-18T09:30:00.000Z',
  });
  expect(await scene.titled('C')).toMatchObject({ id: c.id, cancelled: true });
  expect(await scene.titled('Dinner')).toEqual(handMade);
  expect((await holder.ok('GET /speakers/:id', speaker)).bio).toBe('My own words.');
  expect(await inbox(holder)).toMatchObject([{ body: expect.stringContaining('“A2” now clashes with “B”') }]);
  expect(await inbox(bystander)).toMatchObject([
    { body: '3 sessions moved or were cancelled. None is in your agenda.' },
  ]);

  await scene.import(schedule([talk('c', 'C', '11:00')]), { body: { cancelMissing: false } });
  expect((await scene.sessions()).filter(({ cancelled }) => cancelled)).toEqual([]);
});

test("a bio that nobody has edited follows the file's", async () => {
  const scene = await Scene.open(server);
  await scene.import(schedule([talk('a', 'A', '09:00', ANA)]));
  expect((await scene.import(schedule([talk('a', 'A', '09:00', ANA)], 'Newer.'))).updated).toBe(1);
  const params = { id: (await scene.titled('A')).speakerIds[0] ?? '' };
  expect((await server.organizer.ok('GET /speakers/:id', { params })).bio).toBe('Newer.');
});

test('a damaged or foreign file is refused and changes nothing', async () => {
  const scene = await Scene.open(server);
  const file = schedule([talk('a', 'A', '09:00'), talk('b', 'B', '10:00')]);
  await scene.import(file);
  const before = await scene.sessions();
  const entities = file.replace('<schedule>', '<!DOCTYPE s [<!ENTITY a "b">]><schedule>');
  const unclosed = file.replace('</event>', '');
  for (const bad of [
    file.slice(0, -60),
    unclosed,
    entities,
    schedule([]),
    '<html></html>',
    '{"schedule": ',
    '{"a": 1}',
  ])
    expect(await scene.send(bad), bad).toMatchObject({ status: 422, body: { fields: { file: expect.any(String) } } });
  expect(await scene.sessions()).toEqual(before);
});
