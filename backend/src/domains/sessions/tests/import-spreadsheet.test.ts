import { expect, test } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { serverForFile } from '../../../../testing';
import { Scene } from './scene';

const server = serverForFile();

const spans = async (scene: Scene): Promise<string[]> =>
  (await scene.sessions()).map(({ startsAt, endsAt }) => `${startsAt.slice(5, 16)} ${endsAt.slice(5, 16)}`);

test('dates and times are read as people write them', async () => {
  const scene = await Scene.open(server);
  const written = [
    ['2027-03-18', '14:00', '15:30', ''],
    ['18/03/2027', '2:00 PM', '3:30 pm', ''],
    ['18.3.27', '14.00', '15h30', ''],
    ['Thursday, March 18th, 2027', '2 pm', '', '90'],
    ['18-Mar-27', '14:00–15:30', '', ''],
    ['18 de marzo de 2027', '2:00 - 3:30 pm', '', ''],
    ['Thursday', '2-3:30pm', '', ''],
    ['Thursday', '2pm to 3.30 p.m.', '', ''],
    ['Thursday', '14:00:00', '', '1:30'],
    ['２０２７年３月１８日', '１４：００', '15:30', ''],
    ['Day 1', '14:00', '', '1.5 hours'],
    ['46464', '0.583333', '0.645833', ''],
    ['', '2027-03-18T13:00:00Z', '2027-03-18T09:30-05:00', ''],
    ['', '2027/03/18 14:00', '15:30', ''],
  ];
  const rows = written.map((cells, index) => [`Talk ${index}`, ...cells].join(';'));
  expect((await scene.import(['Title;Date;Start;End;Duration', ...rows].join('\n'))).problems).toEqual([]);
  expect(await spans(scene)).toEqual(written.map(() => '03-18T13:00 03-18T14:30'));
});

test('an afternoon written without pm is not put in the night', async () => {
  const scene = await Scene.open(server);
  const file = (...times: string[]) =>
    ['Title;Date;Time', ...times.map((time) => `At ${time};2027-03-18;${time}`)].join('\n');
  const { problems } = await scene.import(file('9:00-10:00', '11-1pm', '1:00-2:00', '12:00-1:00', '3:00-4:00 am'));
  const unclear = expect.stringContaining('could be at night or in the afternoon');
  expect(problems).toEqual([4, 5].map((row) => ({ row, message: unclear })));
  expect(await spans(scene)).toEqual(['03-18T02:00 03-18T03:00', '03-18T08:00 03-18T09:00', '03-18T10:00 03-18T12:00']);

  const night = await Scene.open(server);
  expect((await night.import(file('1:00-2:00', '22:00-23:00'))).problems).toEqual([]);
  expect(await spans(night)).toEqual(['03-18T00:00 03-18T01:00', '03-18T21:00 03-18T22:00']);
});

test('a room, a track and a yes stay one thing however they are typed', async () => {
  const scene = await Scene.open(server);
  const rows = ['hall a;RISK;No.', 'Hall A;Risk;-', 'Hall A;Ｒｉｓｋ;ＮＯ', 'Hall A.;Risk;Yes.', 'Hall-A;Risk.;SÍ'];
  const lines = rows.map((row, index) => `Talk ${index};2027-03-18 1${index}:00;30;${row}`);
  expect((await scene.import(['Title;Start;Duration;Room;Track;Break', ...lines].join('\n'))).problems).toEqual([]);
  expect((await scene.sessions()).map(({ room, track, isBreak }) => [room, track, isBreak])).toEqual([
    ['Hall A', 'Risk', false],
    ['Hall A', 'Risk', false],
    ['Hall A', 'Risk', false],
    ['Hall A', 'Risk', true],
    ['Hall-A', 'Risk', true],
  ]);
});

test('a day/month order that the file does not settle is asked', async () => {
  const scene = await Scene.open(server, { startsAt: '2027-04-03T09:00', endsAt: '2027-04-03T18:00' });
  const file = 'Title,Date,Start,End\nKeynote,03/04/2027,09:00,10:00';
  expect(await scene.import(file, { query: { dryRun: true } })).toMatchObject({
    added: 0,
    dateQuestion: { example: '03/04/2027', dayFirst: '3 April', monthFirst: '4 March' },
  });
  expect((await scene.send(file)).body.fields).toHaveProperty('dateOrder');
  await scene.import(file, { body: { dateOrder: 'day-first' } });
  expect(await spans(scene)).toEqual(['04-03T07:00 04-03T08:00']);
});

test('the day can come from a column whose own time is wrong', async () => {
  const scene = await Scene.open(server);
  const file =
    ',BLOCK,A,B,TITLE,ABSTRACT\n0,2027-03-18 11:00:00,11:30,12:00,Matrices,"Two\nlines"\n1,2027-03-18 11:00:00,12:00,12:30,,';
  const mapping = { title: 'TITLE', date: 'BLOCK', startsAt: 'A', endsAt: 3, description: 'ABSTRACT' };
  expect(await scene.import(file, { body: { mapping } })).toMatchObject({ added: 1, problems: [{ row: 3 }] });
  expect(await scene.sessions()).toMatchObject([{ startsAt: '2027-03-18T10:30:00.000Z', description: 'Two\nlines' }]);
});

test("a workbook's own date and time cells are read on the event's clock", async () => {
  const scene = await Scene.open(server);
  const at = (time: string, format: string): { value: Date; format: string } => ({
    value: new Date(`${time}Z`),
    format,
  });
  const row = [
    'Party',
    at('2027-03-18T00:00', 'dd/mm/yyyy'),
    at('1899-12-30T23:00', 'hh:mm'),
    at('1899-12-30T00:30', 'hh:mm'),
  ];
  await scene.import(await writeXlsxFile([['Title', 'Date', 'Start', 'End'], row]).toBuffer());
  expect(await spans(scene)).toEqual(['03-18T22:00 03-18T23:30']);
});

test('each bad row is named, and the session that it stands for is not cancelled', async () => {
  const scene = await Scene.open(server);
  const header = 'Title,Start,End,Room,Seats\nGood,2027-03-18 09:00,10:00,A,"1,200"\n';
  await scene.import(`${header}Typo,2027-03-18 14:00,15:00,A,`);
  const bad = [
    'Typo,2027-03-18 14:00,13:00,A,',
    'Gap,2027-03-28 02:30,03:30,A,',
    'Leap,2027-02-30 09:00,10:00,A,',
    'Nowhere,2027-03-18 09:00,10:00,,',
    'Crowd,2027-03-18 09:00,10:00,B,many',
    'Good,2027-03-18 09:00,10:00,A,',
  ];
  const result = await scene.import(header + bad.join('\n'));
  expect(result).toMatchObject({ added: 0, unchanged: 1, cancelled: 0 });
  const causes = ['after the start', 'does not exist', 'not a date', 'Name the room', 'Seats:', 'repeats row 2'];
  expect(result.problems).toEqual(
    causes.map((cause, index) => ({ row: index + 3, message: expect.stringContaining(cause) })),
  );
  expect((await scene.titled('Good')).seats).toBe(1200);
});

test('seats are read as spreadsheets write them', async () => {
  const scene = await Scene.open(server);
  const rows = ['1.200', '1.2E+03', '1200,00', 'n/a'].map((seats, hour) => `Talk;2027-03-18 1${hour}:00;30;${seats}`);
  await scene.import(['Title;Start;Duration;Seats', ...rows].join('\n'));
  expect((await scene.sessions()).map(({ seats }) => seats)).toEqual([1200, 1200, 1200, null]);
});

test('without IDs, moved, repeated and retitled sessions keep theirs', async () => {
  const scene = await Scene.open(server);
  const file = (...rows: string[]): string => ['Title,Start,Duration,Room,Speakers', ...rows].join('\n');
  const lab = 'Lab,2027-03-18 15:00,60,B,';
  await scene.import(
    file(
      'Lab,2027-03-18 09:00,60,B,',
      lab,
      'TBA,2027-03-18 11:00,60,A,"Ana Díaz, Li Lei"',
      'Solo,2027-03-18 12:00,60,A,"Díaz, Eva"',
    ),
  );
  const [early, tba, solo, late] = await scene.sessions();
  expect([tba?.speakers.length, solo?.speakers.length]).toEqual([2, 1]);
  const result = await scene.import(
    file(lab, 'Lab,2027-03-18 17:00,60,B,', 'Risk,2027-03-18 11:00,60,A,Ana Díaz and Li Lei'),
  );
  expect(result).toMatchObject({ added: 0, updated: 2, unchanged: 1, cancelled: 1 });
  expect((await scene.sessions()).map(({ id }) => id)).toEqual([tba?.id, solo?.id, late?.id, early?.id]);
});

test.for(['csv', 'xlsx'] as const)('the %s export imports back unchanged, and with its edits', async (format) => {
  const scene = await Scene.open(server);
  const { params } = scene;
  const { id } = await server.organizer.ok('POST /events/:id/speakers', {
    params,
    body: { name: 'García López, Ana María' },
  });
  await scene.add('=1+1  李雷', '09:00', '10:00', {
    speakerIds: [id],
    seats: 0,
    description: '- Use <b>bold</b>\r\n"often"\ufffd',
  });
  await scene.add('Coffee', '10:00', '10:30', { isBreak: true });
  await scene.add('Second 02:30', '', '', { startsAt: '2027-10-31T01:30:15.5Z', endsAt: '2027-10-31T03:00Z' });
  await scene.change(await scene.add('Dropped', '11:00', '12:00'), { cancelled: true });
  await scene.import('Title,Start,End,Room\nImported,2027-03-19 00:00,01:00,A');
  const before = await scene.sessions();

  const { bytes } = await server.organizer.call(`GET /events/:id/sessions.${format}`, { params });
  expect(await scene.import(bytes)).toMatchObject({ added: 0, updated: 0, unchanged: 5, cancelled: 0, problems: [] });
  expect(await scene.sessions()).toEqual(before);
  if (format === 'xlsx') return;
  expect((await scene.import(bytes.toString().replace('Coffee room', 'Foyer'))).updated).toBe(1);
  expect((await scene.titled('Coffee')).room).toBe('Foyer');
});
