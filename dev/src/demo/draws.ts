import { randomUUID } from 'node:crypto';
import type { OfDraw } from '@friends/core/draws/access';
import { drawNamesEndpoint } from '@friends/core/draws/endpoints';
import { addExclusion } from '@friends/core/draws/exclusions';
import { setWish } from '@friends/core/draws/wishes';
import { Event } from '@friends/core/events/rows';
import { everyoneIn } from '@friends/core/groups/rows';
import { minor } from '@friends/core/money/currency';
import { mainSpace } from '@friends/core/sync/space';
import { type Device, valueOf } from '../harness/Device';
import { makeDraw } from '../harness/draws';
import type { Circle } from './groups';

async function wishFor(device: Device, draw: OfDraw, ...texts: string[]): Promise<void> {
  await device.session.refresh();
  for (const text of texts)
    device.run(setWish, { ...draw, wishId: randomUUID(), personId: device.personId, text });
  await device.sent();
}

/** Ana has a name to unwrap among her old friends, and at home a draw to run, with a child and a held seat. */
export async function seedDraws({ ana, bo, cleo, dev, eli, flat, oldFriends }: Circle): Promise<void> {
  const everyone = (groupId: string): string[] => everyoneIn(ana.view, groupId).map(({ id }) => id);
  const cabin = ana.view
    .list(Event, mainSpace(oldFriends))
    .find(({ data }) => data.title === 'Cabin weekend');
  const swap = await makeDraw(bo, oldFriends, everyone(oldFriends), {
    title: 'Cabin gift swap',
    description: 'Something to use that same weekend. Home-made counts double.',
    budget: { amount: minor(2000), currency: 'EUR' },
    occasion: cabin ? { eventId: cabin.id, date: cabin.data.firstOccurrence } : null,
  });
  await bo.act(addExclusion, { ...swap, exclusionId: randomUUID(), people: [ana.personId, bo.personId] });
  await Promise.all([
    wishFor(bo, swap, 'Smoked paprika', 'Any record from before 1965'),
    wishFor(cleo, swap, 'A roll of 35 mm film https://camera.example.com/film/400', 'Running socks, size 39'),
    wishFor(dev, swap, 'A puzzle of 500 pieces', 'This enamel mug: https://outdoors.example.com/mugs/green'),
    wishFor(eli, swap, 'A paperback that you loved', 'Very dark chocolate https://cocoa.example.com/85'),
  ]);
  valueOf(await bo.client.call(drawNamesEndpoint, swap));

  await makeDraw(ana, flat, everyone(flat), {
    title: 'House surprises',
    budget: { amount: minor(1000), currency: 'EUR' },
  });
}
