import { SHORT_CODE_ALPHABET } from '@event-companion/contract/shared/codes';
import fc from 'fast-check';

/** Text that does not compress, as an index needs it to. */
function noise(letters: string, length: number): string {
  return fc.sample(fc.constantFrom(...letters), { seed: length, numRuns: length }).join('');
}

const span = (first: number, count: number): string =>
  String.fromCodePoint(...Array.from({ length: count }, (_, index) => first + index));

/** Hangul and Arabic ligatures grow several times over when they are taken apart for searching. */
const GROWING = span(0xac00, 2000) + span(0xfd50, 60) + span(0x3300, 88) + 'ﷺﷻ'.repeat(500);

/** As long as the usual limits of fields, longest first. */
export const BULKY_TEXTS = [2000, 1000, 500, 300, 200, 160, 120, 40].map((length) => noise(GROWING, length));

export const ODD_TEXTS = [
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud83d',
    'a\udc00',
    '\uffff',
    '\u200b',
    '\u0301',
    '\u202eabc',
    'a\r\nb\tc\u2028d',
    '\x1b\x7f',
  ],
  ...['😀', '👩‍👩‍👧‍👦🇪🇸', 'İıẞ', '李 مرحبا שלום ไทย', '%', '%00', '_\\', '\'"`;', '{a,b}', '<b>&', '=1+1', '../..', '$&'],
  ...[
    '__proto__',
    'constructor',
    'null',
    '[]',
    'true',
    '-1',
    '1e999',
    '2147483648',
    '9'.repeat(30),
    '+' + '1'.repeat(30),
  ],
  ...BULKY_TEXTS,
  ...[120, 2000, 10_000].map((length) => 'W'.repeat(length)),
  `${noise(GROWING, 60)}@${noise(GROWING, 180)}.org`,
  ...['Ünï@例え.jp', 'a@b', 'https://例え.jp/\u202e?%', 'https://a.b:99999', 'http://[', 'javascript:1', 'a.b/\\ %zz'],
  ...['UTC', 'Etc/GMT+12', 'pacific/kiritimati', 'Africa/Monrovia', 'Factory', '+01:00'],
  ...['1970-01-01T00:00', '1970-01-01T00:00+23:59', '2199-12-31T23:59:59.999999999Z', '2027-02-30T10:00'],
  ...['2027-03-28T02:30', '2027-10-31T02:30', '2027-13-01T25:61', '2027-06-30T23:59:60Z', '2027-01-01T10:00+99:99'],
  ...['0000-00-00T00:00', '+275760-09-13T00:00:00Z', '31/02/2027', '2027-01-01'],
  ...[
    '00000000-0000-0000-0000-000000000000',
    'ffffffff-ffff-ffff-ffff-ffffffffffff',
    '9f1c2e64-5d0b-4c57-9a34-0e1d2c3b4a59',
  ],
  ...['/api/v1/media/9f1c2e64-5d0b-4c57-9a34-0e1d2c3b4a59.webp', `/api/v1/media/${'-'.repeat(36)}.__`],
  ...['ECC', 'ECR', 'ECB'].flatMap((prefix) => ['A', '7'].map((letter) => prefix + letter.repeat(80))),
  SHORT_CODE_ALPHABET.slice(0, 8),
];

const ODD_NUMBERS = [0, -1, 0.5, 1, 1000, 1e6, 1e9, 2 ** 31, 2_592_000_000, 2 ** 53, 1e308, -1e308];

export const ODD_VALUES: unknown[] = [...ODD_TEXTS, ...ODD_NUMBERS, undefined, null, true, false, [], {}, [null], [[]]];

const KEYS = [
  '\0',
  '\ud83d',
  '2027-02-30T00:00:00Z',
  '0000-01-01T00:00:00Z',
  '2027-01-01T00:00:00Z',
  2 ** 31,
  -1,
  0.5,
  null,
];
const AN_ID = '9f1c2e64-5d0b-4c57-9a34-0e1d2c3b4a59';

/** Cursors in the server's own wrapping, with odd keys inside. */
export const ODD_CURSORS = KEYS.flatMap((key) => [[key], [key, AN_ID], [key, key], [key, 1]]).map((keys) =>
  Buffer.from(JSON.stringify(keys)).toString('base64url'),
);

/** Near misses of a valid value. */
export function variantsOf(value: unknown): unknown[] {
  if (typeof value === 'string') return [value.toUpperCase(), ` ${value} `, value.slice(0, -1), `${value}😀`];
  if (!Array.isArray(value)) return [];
  const shouted = value.map((item: unknown) => (typeof item === 'string' ? item.toUpperCase() : item));
  return [[...value, ...value], [...value, ...shouted], [...value].reverse(), Array(20).fill(value[0])];
}
