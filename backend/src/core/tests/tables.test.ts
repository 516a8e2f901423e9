import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { exportTable } from '../table-export';
import { readTable } from '../table-import';

const fields = {
  name: { label: 'Name', aliases: ['nombre'] },
  email: { label: 'E-mail', required: true, looksLike: (cell: string) => /^\S+@\S+$/.test(cell) },
  note: { label: 'Note' },
};
const read = (content: string | Buffer, options = {}) => readTable(Buffer.from(content), fields, options);
const exported = async (format: 'csv' | 'xlsx', notes: string[]) => {
  const columns = [
    { header: 'E-mail', value: () => 'li@example.org' },
    { header: 'Note', value: (note: string) => note },
  ];
  return Buffer.from((await exportTable({ name: 'People', format, columns, rows: notes })).bytes);
};

test.each([',', ';', '\t', '|'])(
  'a table split at %j is found under its title, with real row numbers',
  async (mark) => {
    const lines = [
      'Members, spring',
      '',
      '~NOMBRE~ e-Mail (work) ~Note',
      '~José~j@x.es~"two\nlines"',
      '~~~',
      '~Li~l@x.cn~',
    ];
    const { rows, layout } = await read(lines.join('\r\n').replaceAll('~', mark));
    expect(rows).toEqual([
      { row: 4, cells: { name: 'José', email: 'j@x.es', note: 'two\nlines' } },
      { row: 6, cells: { name: 'Li', email: 'l@x.cn', note: '' } },
    ]);
    expect(layout).toMatchObject({ headerRow: 3, columns: { 0: { name: 'Column A' } } });
  },
);

test('a file without a header loses no row', async () => {
  const { rows } = await read('Ana;a@x.es\nBen;b@x.es', { mapping: { name: 0, email: 1 } });
  expect(rows.map(({ cells }) => cells.name)).toEqual(['Ana', 'Ben']);
});

test('a mapping names columns by header or position, and a wrong one is refused', async () => {
  const file = 'Wer,Post\nAna,none';
  expect((await read(file, { mapping: { name: 0, email: 'post' } })).rows[0]?.cells.email).toBe('none');
  await expect(read(file, { mapping: { email: 'Mail' } })).rejects.toThrow('no column "Mail"');
  await expect(read(file)).rejects.toThrow('No column was found for "E-mail"');
  expect((await read(file, { dryRun: true })).layout.columns).toHaveLength(2);
});

test('Excel\'s "Unicode Text" is read, in either byte order', async () => {
  const text = '\ufeffName\tE-mail\r\nJosé 李雷\tj@x.es\r\n';
  for (const bytes of [Buffer.from(text, 'utf16le'), Buffer.from(text, 'utf16le').swap16()])
    expect((await read(bytes)).rows).toMatchObject([{ cells: { name: 'José 李雷', email: 'j@x.es' } }]);
});

test('what cannot be read safely is refused with its cause', async () => {
  await expect(read(Buffer.from('Nombre;E-mail\nJosé;j@x.es', 'latin1'))).rejects.toThrow('not UTF-8');
  await expect(read(Buffer.from('Name\tE-mail', 'utf16le'))).rejects.toThrow('not UTF-8');
  await expect(read('Name,E-mail\nAna,a@x.es\n"Ben,b@x.es\n')).rejects.toThrow('Row 3 opens a quotation mark');
  await expect(read(`E-mail\n${'a@x.es\n'.repeat(20_001)}`)).rejects.toThrow('more than 20,000 rows');
  expect((await read('E-mail,Name\na@x.es,Díaz, Ana')).problems).toMatchObject([{ row: 2 }]);
});

test('a workbook is read from the sheet that holds the table, with dates and times as text', async () => {
  const when = (iso: string, format: string) => ['a@x.es', { value: new Date(iso), format }];
  const table = [
    ['List'],
    [],
    ['E-mail', 'Note'],
    when('2027-03-18T00:00Z', 'dd/mm/yyyy'),
    when('2027-03-18T09:10Z', 'dd/mm/yyyy hh:mm'),
    when('1899-12-30T14:20Z', 'hh:mm'),
  ];
  const sheets = [
    { sheet: 'Cover', data: [['Hello']] },
    { sheet: 'People', data: table },
  ];
  const { rows, layout } = await read(await writeXlsxFile(sheets).toBuffer());
  expect(layout.sheet).toBe('People');
  expect(rows.map(({ row, cells }) => `${row} ${cells.note}`)).toEqual([
    '4 2027-03-18',
    '5 2027-03-18 09:10',
    '6 14:20',
  ]);
});

test('a workbook that would take too much memory is refused', async () => {
  const parts = unzipSync(await exported('xlsx', ['x']));
  const path = 'xl/worksheets/sheet1.xml';
  const far = strFromU8(parts[path]!).replace('r="B2"', 'r="XFD999999"');
  await expect(read(Buffer.from(zipSync({ ...parts, [path]: strToU8(far) })))).rejects.toThrow('far below');
  const huge = zipSync({ ...parts, [path]: new Uint8Array(51 * 1024 * 1024) }, { level: 0 });
  await expect(read(Buffer.from(huge))).rejects.toThrow('more than 50 MB');
});

test('an export keeps formulas as text', async () => {
  expect((await exported('csv', ['=1+1'])).toString()).toBe(`\ufeff"E-mail","Note"\r\n"li@example.org","'=1+1"\r\n`);
  expect(strFromU8(unzipSync(await exported('xlsx', ['=1+1']))['xl/worksheets/sheet1.xml']!)).not.toContain('<f>');
});

test.each(['csv', 'xlsx'] as const)('any text comes back from a %s export as it went in', async (format) => {
  const piece = fc.constantFrom('李雷', 'é', '=', '+351', '@', '-', '"', ',', ';', 'a\nb', '<&>', 'a b', '007', '😀');
  const notes = fc.sample(fc.string({ unit: piece, maxLength: 6 }), { seed: 7, numRuns: 300 });
  expect((await read(await exported(format, notes))).rows.map(({ cells }) => cells.note)).toEqual(notes);
});

test('a long file is read whole, wherever its slices cut a letter, a line end or a quoted cell', async () => {
  const notes = Array.from({ length: 3000 }, (_, at) => `李é🙂 "${at}",\n${'ñ'.repeat(at % 7)}.`);
  const { rows } = await read(await exported('csv', notes));
  expect(rows.map(({ cells }) => cells.note)).toEqual(notes);
});
