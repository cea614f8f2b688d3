import { createHash } from 'node:crypto';
import { groupBy } from '@friends/core/collections';
import type { PersonId } from '@friends/core/ids';
import type { PushTarget } from '@friends/core/notifications/endpoints';
import { alertFor } from '@friends/core/notifications/rules';
import type { Engine } from '../sync/Engine';
import { readRows } from '../sync/readRows';
import { prepared, TOOLS_OFF } from '../sync/sql';
import type { Bulletin, QueuedNews } from './jobs';
import type { Delivery } from './Notifier';

/** A delivery, with what it takes to compose it again. */
export interface Composed extends Delivery {
  bulletin: Bulletin;
  news: QueuedNews;
  composedAt: number;
}

interface Listener {
  space: string;
  floor: number;
  personId: PersonId;
  deviceId: string;
  target: PushTarget;
  toolsOff: string[];
}

const selectListeners = prepared<Listener>(
  'selectListeners',
  `select r.space, min(r.floor) as floor, t.person as "personId", t.device as "deviceId", t.target,
     ${TOOLS_OFF} as "toolsOff"
   from readers r join push_targets t using (person)
   where r.space = any($1) group by r.space, t.device`,
);

/** In the order of the news, and from access, settings and rows as they are now. */
export async function composeAlerts(engine: Engine, bulletin: Bulletin): Promise<Composed[]> {
  const listeners = await selectListeners(engine.pool, [...new Set(bulletin.news.map(({ space }) => space))]);
  const bySpace = groupBy(listeners, ({ space }) => space);
  const candidates = bulletin.news.flatMap((news) => {
    const id = createHash('sha256')
      .update([bulletin.id, news.type, news.id, news.part, news.actor].join())
      .digest('base64url');
    return (bySpace.get(news.space) ?? [])
      .filter(
        ({ floor, deviceId }) =>
          news.born > floor && (news.only?.includes(deviceId) ?? !news.watching.includes(deviceId)),
      )
      .map((listener) => ({ id, news, listener }));
  });

  const now = engine.clock.now();
  return readRows(engine, (reader) =>
    candidates.flatMap(({ id, news, listener: { personId, deviceId, target, toolsOff } }) => {
      const alert = alertFor(reader, news, personId, { now, toolsOff });
      return alert
        ? { bulletin, news, composedAt: now, deviceId, target, alert: { ...alert, id, at: bulletin.at } }
        : [];
    }),
  );
}
