import { actEndpoint, pushTargetEndpoint, webPushKeyEndpoint } from '@friends/core/notifications/endpoints';
import type { Outcome } from '@friends/core/sync/wire';
import { ApiFailure } from '../http/ApiFailure';
import { serve } from '../http/serve';
import type { Services } from '../Services';
import { prepared } from '../sync/sql';
import { setTarget } from './targets';
import { deriveVapidKeys } from './vapidKeys';

const selectOutcome = prepared<Outcome>(
  'selectOutcomeOfAction',
  'select command as id, refusal from outcomes where person = $1 and command = $2',
);

export function serveNotifications(
  { http, db, devices, committer, engine, settings }: Services,
  onTargetChanged: () => void,
): void {
  const key = deriveVapidKeys(settings.secret).publicKey;
  serve(http, webPushKeyEndpoint, async () => ({ key }));

  serve(http, pushTargetEndpoint, async ({ target }, request) => {
    await setTarget(db, await devices.authenticate(request), target);
    onTargetChanged();
    return null;
  });

  serve(http, actEndpoint, async (envelope, request) => {
    const { personId } = await devices.authenticate(request);
    await committer.push(personId, [envelope]);
    const [outcome] = await selectOutcome(engine.pool, personId, envelope.id);
    if (!outcome) throw new ApiFailure('unavailable');
    return outcome;
  });
}
