import { checkIn } from '@friends/core/nearby/commands';
import { systemClock } from '@friends/core/time/clock';
import { MINUTE } from '@friends/core/time/durations';
import type { CodeInbox } from '../codeInbox';
import { Device } from '../harness/Device';
import { shareWith } from '../harness/nearby';
import type { Circle } from './groups';
import { SAMPLE_PLACES } from './places';

const { cornerCafe } = SAMPLE_PLACES;

const OUT_AND_ABOUT = [
  { name: 'Cleo', minutesAgo: 5, point: cornerCafe.point, place: cornerCafe },
  { name: 'Bo', minutesAgo: 0, point: { lat: 52.3668, lng: 4.9052 } },
  { name: 'Dev', minutesAgo: 125, point: { lat: 52.3574, lng: 4.8736 } },
];

/** Each shares from a phone that stays signed in, since signing out takes the point away. */
export async function seedNearby({ ana }: Circle, origin: string, inbox: CodeInbox): Promise<void> {
  await Promise.all(
    OUT_AND_ABOUT.map(async ({ name, minutesAgo, point, place }) => {
      const clock = { ...systemClock, now: () => Date.now() - minutesAgo * MINUTE };
      const phone = await Device.signIn(origin, inbox, name, { clock });
      const report = await shareWith(phone, [ana]);
      await report(point, minutesAgo * MINUTE);
      if (place) await phone.act(checkIn, { place, audience: 'friends' });
      await phone.client.close();
    }),
  );
}
