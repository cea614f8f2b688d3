import { groupBy } from '@friends/core/collections';
import { nearestDates, openAskings } from '@friends/core/menu/views';
import { useDates } from '../../../session/useDates';
import { useLive } from '../../../session/useLive';
import { wordPeople } from '../../../wording/people';
import { wordPlanned } from '../wording';

/** Words for how each of a group's dishes stands: who requests it, or else when it is or was eaten. */
export function useStandings(groupId: string): (dishId: string) => string | undefined {
  const dates = useDates();
  return useLive(
    ({ view, personId }) => {
      const requests = groupBy(openAskings(view, groupId), ({ dish }) => dish.id);
      const nearest = nearestDates(view, groupId, dates.today);
      return (dishId) => {
        const [askers, date] = [requests.get(dishId)?.map(({ person }) => person.id), nearest.get(dishId)];
        return askers
          ? `Requested by ${wordPeople(view, groupId, askers, personId)}`
          : date && wordPlanned(date, dates);
      };
    },
    [dates, groupId],
  );
}
