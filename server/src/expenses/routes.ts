import {
  type FormerGroup,
  formerGroupOf,
  formerGroupsEndpoint,
  settleFormerEndpoint,
  settleFormerGroup,
} from '@friends/core/expenses/formerGroups';
import { rateEndpoint } from '@friends/core/expenses/rates';
import type { PersonId } from '@friends/core/ids';
import { utcDateAt } from '@friends/core/time/days';
import { HOUR } from '@friends/core/time/durations';
import type { FastifyRequest } from 'fastify';
import { ApiFailure } from '../http/ApiFailure';
import { createRateLimits } from '../http/rateLimits';
import { serve } from '../http/serve';
import { homesNaming } from '../people/homesNaming';
import type { Services } from '../Services';
import { readRows } from '../sync/readRows';

const CALLS_PER_HOUR = 300;

export function serveExpenses(services: Services): void {
  const { http, db, settings, clock, devices, engine, committer, exchangeRates } = services;
  const limits = createRateLimits({ db, secret: settings.secret, clock });

  async function admit(request: FastifyRequest): Promise<PersonId> {
    const { personId } = await devices.authenticate(request);
    await limits.spend([{ key: `expenses ${personId}`, max: CALLS_PER_HOUR, period: HOUR }]);
    return personId;
  }

  async function formerGroupsOf(personId: PersonId): Promise<FormerGroup[]> {
    const homes = await homesNaming(engine, personId, 'member');
    return readRows(engine, (reader) => homes.flatMap((home) => formerGroupOf(reader, home, personId) ?? []));
  }

  serve(http, rateEndpoint, async (question, request) => {
    await admit(request);
    const today = utcDateAt(clock.now());
    const date = question.date < today ? question.date : today;
    return exchangeRates.rateOn({ ...question, date }).catch((cause: unknown) => {
      throw new ApiFailure('unavailable', { cause });
    });
  });

  serve(http, formerGroupsEndpoint, async (_, request) => formerGroupsOf(await admit(request)));

  serve(http, settleFormerEndpoint, async (payment, request) => {
    const personId = await admit(request);
    const refusal = await committer.run(personId, settleFormerGroup, payment);
    if (refusal) throw new ApiFailure(refusal);
    return formerGroupsOf(personId);
  });
}
