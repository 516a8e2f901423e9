import { expect, test } from 'vitest';
import { pdfPages, pdfText } from '../../../../testing/pdf-text';
import { makePdf, posterPdf, type TextBox } from '..';
import { runsOf } from '../runs';

async function drawn(content: string, box: Partial<TextBox> = {}): Promise<string> {
  const file = await makePdf({ name: 'Test' }, (pdf) => void pdf.text(content, { x: 40, y: 40, width: 500, ...box }));
  return (await pdfPages(file.bytes)).join('');
}

test.each([
  'Łukasz Dvořák',
  'Nguyễn Thị Hương',
  'Rene Nguyen',
  'Γιώργος Παπαδόπουλος',
  'Юлія Ґудзь',
  'राम',
  '李雷',
  '陳美麗',
  '김민준',
  'やまだ タロウ',
  'דוד',
  'สมชาย',
  'Արամ',
  'ნინო',
  'محمد',
])('every letter of %s is drawn', async (name) => {
  expect(await drawn(name, { bold: true })).toBe(name);
});

test.each([
  'শ্রীকান্ত',
  'કીર્તિ',
  'ਹਰਪ੍ਰੀਤ',
  'ଶ୍ରୀକାନ୍ତ',
  'கோபால்',
  'లక్ష్మి',
  'ಕೃಷ್ಣಮೂರ್ತಿ',
  'ശ്രീകൃഷ്ണൻ',
  'වික්\u200dරමසිංහ',
  'ገብረሥላሴ',
  'ចន្ទ្រា',
  'ຄຳແກ້ວ',
  'ကျော်စွာ',
  'މުޙައްމަދު',
  'བསྟན་འཛིན',
])('%s is shaped whole by one font that has all its glyphs', (name) => {
  const runs = runsOf(name);
  expect(runs.map(({ text }) => text)).toEqual([name]);
  for (const bold of [false, true])
    expect(
      runs[0]!.face
        .font(bold)
        .layout(name)
        .glyphs.map(({ id }) => id),
    ).not.toContain(0);
});

test('a Bengali reph follows the letter that it stands on', () => {
  const { glyphs } = runsOf('পূর্ব')[0]!.face.font(false).layout('পূর্ব');
  expect(glyphs.map(({ codePoints }) => String.fromCodePoint(...codePoints))).toEqual(['প', 'ূ', 'ব', 'র্']);
});

test('Arabic letters are joined', () => {
  const [run, ...others] = runsOf('محمد');
  const font = run!.face.font(false);
  const apart = [...'محمد'].map((letter) => font.layout(letter).glyphs[0]!.id);
  expect(others).toEqual([]);
  expect(font.layout(run!.text).glyphs.filter((glyph) => apart.includes(glyph.id))).toEqual([]);
});

test('right-to-left words keep their order beside Latin, digits and brackets', () => {
  const leftToRight = (line: string): string[] => runsOf(line).flatMap((run) => run.text.trim() || []);
  expect(leftToRight('Dr محمد علي PMP')).toEqual(['Dr', 'علي', 'محمد', 'PMP']);
  expect(leftToRight('مؤتمر (PMI) ٢٧')).toEqual(['٢', '٧', '(', 'PMI', ')', 'مؤتمر']);
});

test('long text wraps, then shrinks, and only then is cut', async () => {
  const text = 'Association of Project Leaders';
  expect(await drawn(text, { width: 120, lines: 2 })).toBe('Association of Project\nLeaders');
  expect(await drawn(text, { width: 120, minSize: 6 })).toBe(text);
  expect(await drawn(text, { width: 100 })).toMatch(/^Association of P\w*…$/);
});

test('a poster holds all its parts', async () => {
  const file = await posterPdf('Room A', {
    heading: 'Congress',
    title: 'Room A',
    qr: 'X',
    shortCode: 'AB-12',
    note: '',
  });
  expect(file).toMatchObject({ name: 'Room A.pdf', type: 'application/pdf' });
  expect(await pdfText(file.bytes)).toBe('Congress Room A AB-12');
});
