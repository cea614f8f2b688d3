import { randomInt } from 'node:crypto';
import { drawNames } from '@friends/core/draws/drawing';
import { drawNamesEndpoint } from '@friends/core/draws/endpoints';
import { LUCK_LENGTH } from '@friends/core/draws/luck';
import { mendDraws } from '@friends/core/draws/mending';
import { mendDrawsJob } from '@friends/core/draws/mendLater';
import { NO_ONE } from '@friends/core/reminders/alarms';
import { ApiFailure } from '../http/ApiFailure';
import { serve } from '../http/serve';
import { handle } from '../jobs/handle';
import type { Duties, Services } from '../Services';
import { serveSeats } from './serveSeats';

const freshLuck = (): number[] => Array.from({ length: LUCK_LENGTH }, () => randomInt(2 ** 47));

export function startDraws(services: Services): Duties {
  const { http, committer, devices } = services;
  serveSeats(services);

  serve(http, drawNamesEndpoint, async (draw, request) => {
    const { personId } = await devices.authenticate(request);
    const refusal = await committer.run(personId, drawNames, { ...draw, luck: freshLuck() });
    if (refusal) throw new ApiFailure(refusal);
    return null;
  });

  return {
    jobs: handle(mendDrawsJob, async ({ groupId }) => {
      await committer.run(NO_ONE, mendDraws, { groupId, luck: freshLuck() });
    }),
  };
}
