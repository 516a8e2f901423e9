import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { giveWay, withRightOfWay } from '../right-of-way';

test('other work goes after a scan, whether that succeeds or fails', async () => {
  const order: string[] = [];
  const scan = withRightOfWay(async () => {
    await new Promise(process.nextTick);
    order.push('scan');
    throw new Error('Not valid');
  });
  await Promise.all([giveWay().then(() => order.push('other')), expect(scan).rejects.toThrow('Not valid')]);
  expect(order).toEqual(['scan', 'other']);
});

test('scans that never end, and never stop coming, do not stop other work', async () => {
  let went = false;
  const scan = () => void withRightOfWay(() => new Promise(() => undefined));
  scan();
  void giveWay().then(() => (went = true));
  for (const giveUp = Date.now() + 10_000; !went && Date.now() < giveUp; await setImmediate()) scan();
  expect(went).toBe(true);
});
