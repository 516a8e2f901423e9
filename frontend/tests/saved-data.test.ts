import AsyncStorage from '@react-native-async-storage/async-storage';
import { readSaved, removeSaved, savedKeys, writeSaved } from '@/services/saved-data';

const rows = async () => (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).map(([, value]) => value!);
const megabyte = 'x'.repeat(1_000_000);

test('a large value is kept in rows that Android can read, with no letter cut in two', async () => {
  const value = '李'.repeat(499_998) + '😀'.repeat(300_000);
  expect(await writeSaved('large', value, 'keep')).toBe(true);
  for (const row of await rows()) {
    expect(Buffer.byteLength(row)).toBeLessThan(2_000_000);
    expect(Buffer.from(row).toString() === row).toBe(true);
  }
  expect((await readSaved('large')) === value).toBe(true);

  await writeSaved('large', 'small now', 'keep');
  expect(await rows()).toHaveLength(2);
  await removeSaved('large');
  expect(await rows()).toEqual([]);
});

test('the oldest cached values make room, and kept ones never do', async () => {
  await writeSaved('credential', megabyte, 'keep');
  for (const key of ['a', 'b', 'c', 'd']) await writeSaved(key, megabyte, 'cache');
  const present = async (key: string) => (await readSaved(key)) !== undefined;
  expect(await Promise.all(['credential', 'a', 'b', 'c', 'd'].map(present))).toEqual([true, false, true, true, true]);

  expect(await writeSaved('too large', megabyte.repeat(4), 'cache')).toBe(false);
  expect(await Promise.all(['credential', 'd'].map(present))).toEqual([true, true]);
});

test('a value that the device refuses halfway leaves no pieces behind', async () => {
  await writeSaved('credential', 'code', 'keep');
  const before = await rows();
  const multiSet = jest.mocked(AsyncStorage.multiSet);
  const write = multiSet.getMockImplementation()!;
  const writeFirst: typeof write = (pairs) => write(pairs.slice(0, 1)).then(() => Promise.reject(new Error('Full')));
  multiSet.mockImplementationOnce(writeFirst).mockImplementationOnce(writeFirst);
  expect(await writeSaved('list', megabyte, 'cache')).toBe(false);
  expect((await rows()).length).toBe(before.length);
  expect(await readSaved('credential')).toBe('code');
});

test('the keys are listed whatever was read just before', async () => {
  await writeSaved('seen', ['Ana'], 'keep');
  await readSaved('seen');
  expect(await savedKeys()).toContain('seen');
});
