import { reachesActor } from '@friends/core/notifications/rules';
import type { CommitHook, Engine } from '../sync/Engine';
import { prepared } from '../sync/sql';
import { JOB_OPTIONS, sendAlertsJob } from './jobs';

// Jobs start in order of `run_at`, and `now()` is from before this transaction waited for its homes.
const addIfAwaited = prepared(
  'queueAlerts',
  `select graphile_worker.add_job(
     '${sendAlertsJob.name}',
     json_build_object('id', gen_random_uuid(), 'at', $2::bigint, 'news', json_agg(n)),
     run_at => clock_timestamp(), ${JOB_OPTIONS}
   ) is null
   from json_to_recordset($1) as n (
     type text, space text, kind text, parent text, id text, born bigint,
     actor uuid, "reachesActor" boolean, "to" uuid[], watching uuid[])
   where exists (
     select from readers r join push_targets t using (person)
     where r.space = n.space and r.floor < n.born and t.device <> all(n.watching)
       and (r.person <> n.actor or n."reachesActor") and (n."to" is null or r.person = any(n."to"))
     offset 0
   )
   having count(*) > 0`,
);

/** Adds one job for a commit's news, if a device that is not looking could get an alert for any of it. */
export function queueAlerts({ watchers, clock }: Engine): CommitHook {
  return async (connection, { news }) => {
    if (news.length === 0) return;
    const queued = news.map((each) => ({
      ...each,
      reachesActor: reachesActor(each),
      watching: watchers.of(each),
    }));
    await addIfAwaited(connection, JSON.stringify(queued), clock.now());
  };
}
