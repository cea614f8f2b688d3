import { randomUUID } from 'node:crypto';
import type { Audience } from '@friends/core/people/rows';
import { createTrip } from '@friends/core/trips/commands';
import { followTrip } from '@friends/core/trips/following';
import type { TripRef } from '@friends/core/trips/rows';
import { addStop } from '@friends/core/trips/stopCommands';
import { dayFromNow } from '../harness/dayFromNow';
import type { Device } from '../harness/Device';
import { city, type CityName } from '../harness/trips';
import { until } from '../harness/until';
import type { Circle } from './groups';
import { photo } from './photos';

interface Journey {
  title: string;
  groupId?: string;
  audience?: Audience;
  inDays: number;
  days: number;
  stops: [day: number, CityName, note?: string, scenes?: number[], by?: Device][];
}

async function travel(
  owner: Device,
  { title, groupId = owner.personId, audience, inDays, days, stops }: Journey,
): Promise<TripRef> {
  const ref = { groupId, tripId: randomUUID() };
  const dateOf = (day: number): string => dayFromNow(inDays + day - 1);
  await owner.act(createTrip, {
    ...ref,
    audience,
    details: { title, dates: { from: dateOf(1), to: dateOf(days) } },
  });
  for (const [day, name, text = '', scenes = [], by = owner] of stops) {
    if (by !== owner) await by.session.refresh();
    const photos = await Promise.all(scenes.map((scene) => photo(by, scene, 800, 600)));
    by.run(addStop, {
      ...ref,
      stopId: randomUUID(),
      details: { place: city(name), date: dateOf(day), text },
      photos,
    });
  }
  return ref;
}

export async function seedTrips({ ana, cleo, eli, bo, lisbon }: Circle): Promise<void> {
  await travel(ana, {
    title: 'Over the Alps by train',
    audience: 'friends',
    inDays: -150,
    days: 12,
    stops: [
      [1, 'Munich', 'Missed the connection, found a beer garden.'],
      [3, 'Innsbruck', 'Cable car before breakfast. We had the ridge to ourselves.', [0, 2, 5]],
      [6, 'Verona', 'Opera on warm stone steps.'],
      [8, 'Venice', '', [1]],
      [11, 'Ljubljana', 'Could live here.'],
    ],
  });
  await travel(ana, {
    title: 'Mexico with Mum',
    audience: 'closeFriends',
    inDays: -430,
    days: 16,
    stops: [
      [1, 'Mexico City', 'Tacos at every corner, and we tried most corners.'],
      [7, 'Oaxaca', '', [3]],
      [13, 'Mérida'],
    ],
  });
  await travel(cleo, {
    title: 'A week in Portugal',
    groupId: lisbon,
    inDays: 12,
    days: 7,
    stops: [
      [1, 'Lisbon', 'The flat is in Graça. Keys from the bakery downstairs.'],
      [3, 'Évora', 'The chapel of bones, if everyone is up for it.', [], eli],
      [5, 'Coimbra', '', [], ana],
      [6, 'Porto', 'We fly home from here.'],
    ],
  });
  const ride = await travel(bo, {
    title: 'Cycling home from Paris',
    audience: 'friends',
    inDays: -6,
    days: 7,
    stops: [
      [1, 'Paris', 'Two croissants in each pannier.', [4]],
      [3, 'Lille', 'Cobbles. Never again.'],
      [4, 'Ghent', 'A tailwind all day along the canal.', [6, 7]],
      [6, 'Rotterdam', 'Nearly there. Put the kettle on.'],
    ],
  });
  await ana.act(followTrip, { ...ride, follows: true });
  await until(() =>
    [ana, bo, cleo, eli].every(
      ({ session }) => session.pendingCount.value + session.uploads.count.value === 0,
    ),
  );
}
