import { speakersFor } from '../groups/rows';
import type { Reminder } from '../reminders/alarms';
import { homeOf } from '../sync/space';
import { addDays } from '../time/days';
import { HOUR } from '../time/durations';
import { MORNING, toInstant } from '../time/localTime';
import { mealOf } from './access';
import { Meal } from './rows';
import { plannedMeal } from './views';

const EVENING = '19:00';
/** How long a reminder that was held up is still worth giving. */
const LATE_MS = 4 * HOUR;

/** In the morning, and for breakfast the evening before, while there is time to shop or defrost. */
export const cookReminder: Reminder = {
  type: 'cook',

  next(reader, { space, id }, after) {
    const meal = mealOf(reader, { groupId: homeOf(space), mealId: id })?.data;
    if (!meal?.cookId) return undefined;
    const { date, mealtime, zone } = meal;
    const at = toInstant(
      mealtime === 'breakfast' ? `${addDays(date, -1)}T${EVENING}` : `${date}T${MORNING}`,
      zone,
    );
    return at > after ? { at, lapsesAt: at + LATE_MS } : undefined;
  },

  ring(tx, { space, id }) {
    const groupId = homeOf(space);
    const cook = plannedMeal(tx, { groupId, mealId: id })?.cook;
    if (cook) tx.tell('cookReminder', Meal, space, id, speakersFor(tx, groupId, [cook.id]));
  },
};
