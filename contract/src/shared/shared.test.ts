import { expect, test } from 'vitest';
import { readCode } from './codes';
import { isAppPath } from './links';
import { dateRange, timeSpan } from './local-time';
import { hasWords, searchText, searchWords } from './search';

test.each([
  ['Ana Díaz', 'DIAZ ana'],
  ['Søren Holm', 'soren'],
  ['Łukasz Dvořák', 'dvorak, lukasz'],
  ['Nguyễn Đức', 'duc nguyen'],
  ["Siobhán O'Brien-Weiß", 'obrien weiss'],
  ['İpek Işık', 'ipek isik'],
  ['李雷', '李'],
])('%s is found by "%s" and not by another name', (name, typed) => {
  expect(hasWords(searchText(name), searchWords(typed))).toBe(true);
  expect(hasWords(searchText(name), searchWords(`${typed} tanaka`))).toBe(false);
});

test('a code is told by its form, however it was typed', () => {
  const booth = `ECB${'A'.repeat(80)}`;
  expect(readCode(' k7qm-4xd2\n')).toEqual({ kind: 'short', code: 'K7QM4XD2' });
  expect(readCode(`https://events.example.org/sponsors/1?code=${booth}`)).toEqual({ kind: 'booth', code: booth });
  expect(readCode('4006381333931')).toEqual({ kind: 'unknown' });
});

test('only paths inside the app are followed', () => {
  expect(['/', '/sessions/1', '/credential?event=1'].map(isAppPath)).toEqual([true, true, true]);
  expect(['//example.org', '/\\example.org', 'https://example.org', '/api/v1/me', ''].some(isAppPath)).toBe(false);
});

test("spans are worded on the event's own clock", () => {
  const zone = { timezone: 'Asia/Kolkata', utcOffsets: [{ from: '2026-01-01T00:00:00Z', minutes: 330 }] };
  expect(timeSpan({ startsAt: '2027-03-17T19:00Z', endsAt: '2027-03-17T21:00Z' }, zone)).toBe(
    'Thu 18 March 2027, 00:30–02:30',
  );
  expect(dateRange({ startsAt: '2027-03-31T05:00Z', endsAt: '2027-04-01T05:00Z' }, zone)).toBe(
    '31 March – 1 April 2027',
  );
});
