import type { Body } from '@event-companion/contract';
import { expect, test } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { hasPostgres, serverForFile } from '../../../../testing';
import type { CallInput } from '../../../../testing/person';
import { inbox, Scene } from '../../sessions/tests/scene';

const server = serverForFile();
const IMPORT = 'POST /events/:id/registrations/import';

/** People outlive an event, so each test's addresses are in a domain of its own: `@@` stands for it. */
async function openEvent(fields?: Partial<Body<'POST /events'>>) {
  const params = { id: (await server.createEvent(fields)).id };
  const own = (text: string) => text.replaceAll('@@', `@e${params.id.slice(0, 8)}.org`);
  const send = (content: string | Buffer, input?: CallInput<typeof IMPORT>) => {
    const file = { name: 'list', content: typeof content === 'string' ? own(content) : content };
    return server.organizer.call(IMPORT, { params, file, ...input });
  };
  const list = async () => (await server.organizer.ok('GET /events/:id/registrations', { params })).items;
  return { params, own, send, list, names: async () => (await list()).map(({ name }) => name) };
}

const SAME_LIST = {
  'a clean file': 'Name,E-mail,Company,Type\nJosé Díaz,jose@@,Solmar,Speaker\nEva Müller,eva@@,,General',
  'Excel in Spain':
    '\ufeffSocios 2027;;;;\r\n;;;;\r\nNOMBRE;APELLIDOS;Correo electrónico;Empresa;Tipo\r\nJosé;Díaz;JOSE@@;Solmar;ponente\r\n;;;;\r\nEva;Müller;eva@@;;\r\n',
  'tabs, with the last name first':
    'surname\tfirst name\ttype\temail address\torganisation\nDíaz\t José \tSPEAKER.\tjose@@ \tSolmar\nMüller\tEva\tMember\teva@@\t',
  'addresses pasted from a mail program':
    'Name|E-mail|Company|Type\nJosé Díaz|José Díaz <jose@@>;|Solmar|Ｓｐｅａｋｅｒ\nEva Müller|mailto:eva@@.||',
  'a header repeated on each page':
    'Name,Mail,Company,Type\nJose\u0301 Di\u0301az,jose@@,Solmar,Speaker\nName,Mail,Company,Type\nEva\u00a0Müller,eva@@,,',
};

test.each(Object.entries(SAME_LIST))('the same people are read from %s', async (_, file) => {
  const { own, send, list } = await openEvent();
  expect((await send(file)).body).toMatchObject({ added: 2, problems: [] });
  expect(await list()).toMatchObject([
    { name: 'Eva Müller', email: own('eva@@'), company: null, type: 'general' },
    { name: 'José Díaz', email: own('jose@@'), company: 'Solmar', type: 'speaker' },
  ]);
});

test.each([
  ['Nombre;Primer apellido;Segundo apellido;Correo\nJosé;Díaz;Pérez;j@@', 'José Díaz Pérez'],
  ['Nombre completo;Apellido paterno;Apellido materno;Correo\nJosé Díaz;Díaz;Pérez;j@@', 'José Díaz'],
  ['Voornaam,Tussenvoegsel,Achternaam,E-mail\nJan,van,Dijk,j@@', 'Jan van Dijk'],
  ['First name,Middle name,Last name,E-mail\nJo,,Li,j@@', 'Jo Li'],
])('a name kept in three columns is read whole: %j', async (file, name) => {
  const { send, names } = await openEvent();
  await send(file);
  expect(await names()).toEqual([name]);
});

test('a form of address is not taken for a job title', async () => {
  const { send, list } = await openEvent();
  await send('Title,Name,E-mail\nProf. Dr.,Ana,a@@\nMS,Bea,b@@\nDriver,Cy,c@@');
  expect((await list()).map(({ title }) => title)).toEqual([null, null, 'Driver']);
});

test('someone known by their address alone takes a name at the door or on signing in', async () => {
  const { params, own, send, names } = await openEvent();
  await send('E-mail,Name\nana.diaz@@,\nbo@@,\ncy.lee@@,Cyrus Lee');
  const walkIn = await server.organizer.ok('POST /events/:id/walk-ins', {
    params,
    body: { email: own('bo@@'), name: 'Bo Berg' },
  });
  expect(walkIn.name).toBe('Bo Berg');
  for (const address of ['ana.diaz@@', 'cy.lee@@'])
    await server.stranger.ok('POST /auth/google', { body: { idToken: own(address) } });
  expect(await names()).toEqual(['Ana Diaz', 'Bo Berg', 'Cyrus Lee']);
});

test('a workbook with a title and a phone kept as a number is read, and a wrong phone turns nobody away', async () => {
  const { own, send, names } = await openEvent();
  const rows = [['Members'], [], ['E-mail', 'Name', 'Mobile'], [own('li@@'), '李雷', 612345678]];
  const { body } = await send(await writeXlsxFile(rows).toBuffer());
  expect(body.problems).toEqual([{ row: 4, message: expect.stringContaining('"612345678" is left out. Start with') }]);
  expect(await names()).toEqual(['李雷']);
});

test("Excel's plain CSV is refused with its cause, never garbled", async () => {
  const { own, send, names } = await openEvent();
  const { status, body } = await send(Buffer.from(own('Nombre;Apellidos;Correo\nJosé;Díaz;jose@@'), 'latin1'));
  expect([status, body.message]).toEqual([422, expect.stringContaining('"CSV UTF-8"')]);
  expect(await names()).toEqual([]);
});

test('a preview saves nothing, names each problem by its row, and matches the import', async () => {
  const { send, names } = await openEvent();
  const file = [
    'Name;E-mail;Type;Status',
    'Ana;ana@@;;Confirmed',
    '',
    'Bo;;;',
    'Cy;cy@example,org;;',
    'Di;di@example;;',
    'Ana again;ANA@@;;',
    'Ed;ed@@;VIP;',
    'Flo;flo@@;;Waitlisted',
    'Gus;gus@@;;Cancelled',
    'Gus;gus@@;;Paid',
    `${'H'.repeat(121)};h@@;;`,
  ].join('\n');
  const { body: preview } = await send(file, { query: { dryRun: true } });
  expect(preview.problems.map(({ row, message }) => `${row} ${message.replace(/@e\w{8}\.org/, '')}`)).toEqual([
    '4 The e-mail address is missing.',
    '5 "cy@example,org" is not an e-mail address.',
    '6 "di@example" is not an e-mail address.',
    '7 ana is also on row 2, which is the one that is read.',
    '8 The type "VIP" is left out. Use general, speaker, sponsor or staff.',
    '9 flo is left out, because their status is "Waitlisted".',
    '12 Name: Use at most 120 characters.',
  ]);
  expect(await names()).toEqual([]);
  expect((await send(file)).body).toEqual(preview);
  expect(await names()).toEqual(['Ana', 'Ed', 'Gus']);
});

test('columns that no header names are chosen by hand', async () => {
  const { send, list, own } = await openEvent();
  const file = 'Wer,Privat,Büro\nAna,home@@,work@@';
  expect((await send(file)).body.fields).toHaveProperty('mapping');
  await send(file, { body: { mapping: { name: 0, email: 'Büro' } } });
  expect(await list()).toMatchObject([{ name: 'Ana', email: own('work@@') }]);
});

test('people claim their registration by signing in, and a second run then leaves their profile alone', async () => {
  const { send, list, own } = await openEvent();
  const file = 'Name,E-mail,Company\nAna Diaz,ana@@,Solmar\nBo Berg,bo@@,Solmar';
  await send(file);
  expect((await send(file)).body).toMatchObject({ added: 0, updated: 0, unchanged: 2, problems: [] });

  const [imported] = await list();
  const ana = await server.signIn('Ana Díaz', own('ana@@').toUpperCase());
  expect((await ana.ok('GET /me/registrations')).items).toMatchObject([{ id: imported?.id, consentAt: null }]);
  expect((await ana.ok('GET /notifications')).items).toMatchObject([{ title: expect.stringContaining('registered') }]);

  expect((await send(file.replaceAll('Solmar', 'Tallis'))).body).toMatchObject({ added: 0, updated: 1, unchanged: 1 });
  expect(await list()).toMatchObject([
    { name: 'Ana Díaz', company: 'Solmar', hasSignedIn: true },
    { name: 'Bo Berg', company: 'Tallis', hasSignedIn: false },
  ]);
});

test('an import neither brings back someone who cancelled nor cancels anyone', async () => {
  const { send, list, names } = await openEvent();
  await send('Name,E-mail\nAna,ana@@\nBo,bo@@');
  await server.organizer.ok('DELETE /registrations/:id', { params: { id: (await list())[0]!.id } });
  const { body } = await send('Name,E-mail,Status\nAna,ana@@,\nBo,bo@@,Cancelled');
  expect(body.problems.map(({ row }) => row)).toEqual([2, 3]);
  expect(await names()).toEqual(['Bo']);
});

test('rows beyond the capacity are named and left out', async () => {
  const { params, send, names } = await openEvent({ capacity: 3 });
  const early = await server.attendee(params, 'Zoe');
  const { body } = await send(`Name,E-mail\nAna,ana@@\nBo,bo@@\nCy,cy@@\nZoe,${early.email}`);
  expect(body).toMatchObject({ added: 2, unchanged: 1 });
  expect(body.problems).toEqual([{ row: 4, message: expect.stringContaining('Event is full.') }]);
  expect(await names()).toEqual(['Ana', 'Bo', 'Zoe']);
  expect((await server.organizer.ok('GET /events/:id', { params })).capacityLeft).toBe(0);
});

test('a cancelled event takes no import', async () => {
  const { params, send } = await openEvent();
  await server.organizer.ok('PATCH /events/:id', { params, body: { status: 'cancelled' } });
  expect((await send('E-mail\nana@@')).body.code).toBe('REGISTRATION_CLOSED');
});

test.runIf(hasPostgres)('imports at the same moment never pass the capacity', async () => {
  const { send, list } = await openEvent({ capacity: 30 });
  const fileOf = (name: string) => `E-mail\n${Array.from({ length: 20 }, (_, row) => `${name}${row}@@`).join('\n')}`;
  const answers = await Promise.all(['a', 'a', 'b', 'c', 'd'].map((name) => send(fileOf(name))));
  expect(answers.reduce((sum, { body }) => sum + body.added, 0)).toBe(30);
  expect(await list()).toHaveLength(30);
});

test('people imported into a draft, and its staff, hear nothing of it until it is published', async () => {
  const draft = await Scene.open(server, { status: 'draft', title: 'Summit' });
  const { params } = draft;
  const ana = await server.signIn();
  const sam = await server.signIn();
  await server.organizer.ok('POST /events/:id/staff', { params, body: { email: sam.email } });
  const talk = await draft.add('Talk', '10:00', '11:00');
  const file = { name: 'people.csv', content: `E-mail\n${ana.email}` };
  await server.organizer.ok('POST /events/:id/registrations/import', { params, file });
  await draft.change(talk, { room: 'Cellar' });
  await server.organizer.ok('PATCH /events/:id', { params, body: { venue: 'A secret place' } });
  expect([await inbox(ana), await inbox(sam)]).toEqual([[], []]);

  await server.organizer.ok('PATCH /events/:id', { params, body: { status: 'published', venue: 'Town hall' } });
  expect(await inbox(ana)).toMatchObject([{ title: 'You are registered for Summit' }]);
  expect(await inbox(sam)).toMatchObject([{ title: 'You are staff at Summit' }]);
});
