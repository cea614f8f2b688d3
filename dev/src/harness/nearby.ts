import { randomUUID } from 'node:crypto';
import { setCloseFriend } from '@friends/core/friends/commands';
import { startSharing } from '@friends/core/nearby/commands';
import { reportFixEndpoint } from '@friends/core/nearby/fixes';
import type { Point } from '@friends/core/places/geo';
import { type Device, valueOf } from './Device';

/** Reports a point that is `age` milliseconds old. Resolves with whether the server wants more. */
type Report = (point: Point, age?: number) => Promise<boolean>;

export const reportAs =
  (device: Device, deviceKey: string): Report =>
  async (point, age = 0) =>
    valueOf(await device.client.call(reportFixEndpoint, { deviceKey, fix: { accuracy: 20, ...point }, age }))
      .isWanted;

/** Makes these friends close, and shares from this device. */
export async function shareWith(
  device: Device,
  friends: readonly Device[],
  hours: number | null = null,
): Promise<Report> {
  const key = randomUUID();
  for (const { personId } of friends) device.run(setCloseFriend, { personId, isClose: true });
  await device.act(startSharing, { device: { key, name: 'Phone' }, hours });
  return reportAs(device, key);
}
