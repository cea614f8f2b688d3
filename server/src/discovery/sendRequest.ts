import type { Found } from '@friends/core/discovery/personalLinks';
import { askFoundFriend } from '@friends/core/friends/commands';
import type { PersonId } from '@friends/core/ids';
import { ApiFailure } from '../http/ApiFailure';
import { REQUESTS } from './limits';
import type { Parts } from './Parts';

/** Asks whoever `find` finds to be friends. A try that finds nobody is counted too. */
export async function sendRequest(
  { rateLimits, committer }: Parts,
  sender: PersonId,
  find: () => Promise<Found>,
): Promise<null> {
  await rateLimits.spend([{ key: `friend requests by ${sender}`, ...REQUESTS }]);
  const refusal = await committer.run(sender, askFoundFriend, { personId: (await find()).id });
  if (refusal) throw new ApiFailure(refusal);
  return null;
}
