import type { PersonId } from '@friends/core/ids';
import { FIX_KEPT_MS, type TimedFix } from '@friends/core/nearby/fixes';
import { nextEndOf, Sharing, sharingOf } from '@friends/core/nearby/rows';
import { sightingOf } from '@friends/core/nearby/sightings';
import { friendsSpace } from '@friends/core/sync/space';
import type { Engine, LiveScope, Shown } from '../sync/Engine';
import { readRowsOn } from '../sync/readRows';
import { inTransaction, prepared, TOOLS_OFF } from '../sync/sql';

// Those with a point or a check-in, paired with each friend and with themselves. The rule decides afterwards.
const selectPairs = prepared<{ viewer: PersonId; subject: PersonId; fix: TimedFix | null }>(
  'selectSightingPairs',
  `select viewer, subject, to_jsonb(l) - 'person' - 'device' as fix
   from (
     select person as viewer, home as subject from readers where person = any($1) and space = home || '/friends'
     union select person, home from readers where space = any($3)
     union select id, id from unnest($1::uuid[] || $2::uuid[]) id
   ) pairs left join locations l on l.person = subject
   where 'nearby' <> all(${TOOLS_OFF}) and (l.person is not null or (
     select data->>'checkIn' is not null from rows
     where row_key(space, kind, id) = row_key(subject || '/main', '${Sharing.name}', subject::text)
   ))`,
);

/** The only way by which a point or a check-in reaches anyone. */
export function findSightings(
  engine: Engine,
  { viewers, subjects, isWatching }: LiveScope,
): Promise<Shown[]> {
  return inTransaction(engine.pool, 'repeatable read, read only', async (connection) => {
    const pairs = await selectPairs(connection, viewers, subjects, subjects.map(friendsSpace));
    const watched = pairs.filter(({ viewer }) => isWatching(viewer));
    return readRowsOn(engine, connection, (reader) => {
      const now = engine.clock.now();
      return watched.flatMap(({ viewer, subject, fix }) => {
        const value = sightingOf(reader, { personId: subject, fix: fix ?? undefined }, viewer, now);
        const until = Math.min(
          nextEndOf(sharingOf(reader, subject, now)),
          (value?.fix?.at ?? now) + FIX_KEPT_MS,
        );
        return value ? { viewer, subject, value, until } : [];
      });
    });
  });
}
