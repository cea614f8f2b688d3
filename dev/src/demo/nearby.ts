import { randomUUID } from 'node:crypto';
import { setCloseFriend } from '@friends/core/friends/commands';
import { checkIn, startSharing } from '@friends/core/nearby/commands';
import { reportFixEndpoint, reportOf } from '@friends/core/nearby/fixes';
import { isLocating, sharingOf } from '@friends/core/nearby/rows';
import type { Point } from '@friends/core/places/geo';
import type { Place } from '@friends/core/places/place';
import { systemClock } from '@friends/core/time/clock';
import { HOUR, MINUTE, SECOND } from '@friends/core/time/durations';
import type { Pool } from 'pg';
import type { CodeInbox } from '../codeInbox';
import { Device } from '../harness/Device';
import type { Circle } from './groups';
import { demoPeople } from './people';
import { SAMPLE_PLACES } from './places';

const PHONE = 'Demo phone';
const REPORT_EVERY_MS = 5 * SECOND;

interface Outing {
  name: string;
  minutesAgo: number;
  point: Point;
  place?: Place;
}

const OUTINGS: Outing[] = [
  { name: 'Ana', minutesAgo: 0, point: { lat: 52.3664, lng: 4.8905 } },
  { name: 'Cleo', minutesAgo: 5, point: SAMPLE_PLACES.cornerCafe.point, place: SAMPLE_PLACES.cornerCafe },
  { name: 'Bo', minutesAgo: 0, point: { lat: 52.3688, lng: 4.9032 } },
  { name: 'Dev', minutesAgo: 125, point: { lat: 52.3584, lng: 4.8796 } },
];

/** Its clock runs behind, so that what it says is that old. */
function signInPhone({ name, minutesAgo }: Outing, origin: string, inbox: CodeInbox): Promise<Device> {
  const clock = { ...systemClock, now: () => Date.now() - minutesAgo * MINUTE };
  return Device.signIn(origin, inbox, name, { clock, deviceName: PHONE });
}

/** Like a real phone, it is silent once signed out, and while its person hides or shares from elsewhere. */
async function report(phone: Device, point: Point, place?: Place): Promise<void> {
  if (!phone.client.session.peek()) return;
  const sharing = sharingOf(phone.view, phone.personId, Date.now());
  if (!isLocating(sharing) || sharing.device?.name !== PHONE) return;
  const fix = { ...point, accuracy: 20, at: Math.max(phone.ports.clock.now(), sharing.since) };
  await phone.client.call(reportFixEndpoint, reportOf(sharing.device.key, fix, Date.now()));
  if (place && (sharing.checkIn?.place ?? place).id === place.id)
    phone.session.run(checkIn, { place, audience: sharing.checkIn?.audience ?? 'friends' });
}

/** Each shares from a phone that stays signed in, since signing out takes the point away. */
export async function seedNearby({ ana }: Circle, origin: string, inbox: CodeInbox): Promise<void> {
  await Promise.all(
    OUTINGS.map(async (outing) => {
      const phone = await signInPhone(outing, origin, inbox);
      if (phone.personId !== ana.personId)
        phone.run(setCloseFriend, { personId: ana.personId, isClose: true });
      await phone.act(startSharing, { device: { key: randomUUID(), name: PHONE }, hours: null });
      await report(phone, outing.point, outing.place);
      await phone.sent();
      await phone.client.close();
    }),
  );
}

/** A point lasts a day and a check-in two hours, so each run takes over the phones that are still signed in. */
export async function runDemoPhones(pool: Pool, origin: string, inbox: CodeInbox): Promise<void> {
  await Promise.all(
    OUTINGS.map(async (outing) => {
      const { rows: earlier } = await pool.query<{ id: string }>(
        'select id from devices join accounts using (person) where name = $1 and email = $2',
        [PHONE, demoPeople.find(({ name }) => name === outing.name)?.email],
      );
      if (earlier.length === 0) return;
      const phone = await signInPhone(outing, origin, inbox);
      await pool.query('delete from devices where id = any($1)', [earlier.map(({ id }) => id)]);
      await report(phone, outing.point, outing.place);
      setInterval(() => void report(phone, outing.point), REPORT_EVERY_MS);
      setInterval(() => void report(phone, outing.point, outing.place), HOUR);
    }),
  );
}
