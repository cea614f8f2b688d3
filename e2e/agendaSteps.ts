import { randomUUID } from 'node:crypto';
import { shifted } from '@friends/core/agenda/periods';
import { createEvent } from '@friends/core/events/commands';
import { toLocalTime } from '@friends/core/time/localTime';
import { DINNER } from '@friends/dev/harness/circle';

/** That day of the month after this one. */
export const nextMonth = (day, zone = DINNER.time.zone) =>
  shifted(toLocalTime(Date.now(), zone).slice(0, 8) + day, 'month', 1);

export function plan(device, groupId, title, time) {
  const details = { ...DINNER, title, time: { ...DINNER.time, ...time } };
  return device.act(createEvent, { groupId, eventId: randomUUID(), details });
}
