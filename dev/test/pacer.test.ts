import { Pacer } from '@friends/app/src/device/location/Pacer';
import { MINUTE, SECOND } from '@friends/core/time/durations';
import { expect, test } from 'vitest';
import { createTestClock } from '../src/harness/testClock';

test('a device sends the last point of a burst, skips standing still, and repeats what did not arrive', async () => {
  const clock = createTestClock();
  const sent = [];
  let isOnline = true;
  const pacer = new Pacer(clock, 30 * SECOND, async ({ lat }) => sent.push(lat) && isOnline);
  async function offerAfter(ms, lat) {
    clock.advance(ms);
    await new Promise(setImmediate);
    await pacer.offer({ lat, lng: 5, accuracy: 20, at: clock.now() });
  }

  for (const lat of [51, 52, 53]) await offerAfter(SECOND, lat);
  await offerAfter(MINUTE, 53.0001);
  expect(sent).toEqual([51, 53]);

  isOnline = false;
  await offerAfter(10 * MINUTE, 53.0001);
  await offerAfter(MINUTE, 53.0001);
  expect(sent).toEqual([51, 53, 53.0001, 53.0001]);
});
