import { speakersFor } from '../groups/rows';
import { personIn } from '../groups/views';
import type { AlertKind } from '../notifications/alert';
import type { NewsType } from '../notifications/wording';
import { mealPath, menuPath } from '../paths';
import { homeOf } from '../sync/space';
import { wordDate } from '../time/words';
import type { Sitting } from './rows';
import { askingOf, plannedMeal } from './views';

interface Cooking extends Sitting {
  actor: string;
  /** Undefined if the reader is the cook. */
  child: string | undefined;
  eating: number;
}

/** While the meal is still the reader's or their child's to cook. */
function toCook(kind: AlertKind, say: (cooking: Cooking) => string): NewsType {
  return {
    word(reader, { space, id: mealId, actor }, me) {
      const groupId = homeOf(space);
      const planned = plannedMeal(reader, { groupId, mealId });
      if (!planned?.cook || !speakersFor(reader, groupId, [planned.cook.id]).includes(me)) return undefined;
      const { meal, dish, cook, eaters } = planned;
      const body = say({
        ...meal.data,
        actor: personIn(reader, groupId, actor).name,
        child: cook.id === me ? undefined : cook.name,
        eating: eaters.count,
      });
      return { kind, tool: 'menu', topic: dish.data.name, body, path: mealPath(groupId, mealId) };
    },
  };
}

const cookChosen = toCook(
  'menu',
  ({ actor, child, mealtime, date }) =>
    `${actor} put ${child ?? 'you'} down to cook ${mealtime} on ${wordDate(date)}.`,
);

const cookReminder = toCook('reminders', ({ child, mealtime, eating }) => {
  const day = mealtime === 'breakfast' ? 'tomorrow' : 'today';
  return `${child ? `${child} cooks` : 'You cook'} ${mealtime} ${day} · ${eating || 'nobody'} eating`;
});

const dishRequestAnswered: NewsType = {
  word(reader, { space, id, actor }, me) {
    const groupId = homeOf(space);
    const asking = askingOf(reader, groupId, id);
    if (!asking || asking.isOpen) return undefined;
    const { dish, person, meal } = asking;
    const { name } = personIn(reader, groupId, actor);
    const request = `${person.id === me ? 'your' : `${person.name}’s`} request`;
    return {
      kind: 'menu',
      tool: 'menu',
      topic: dish.data.name,
      body: meal
        ? `${name} planned ${request} for ${wordDate(meal.data.date)}.`
        : `${name} declined ${request}.`,
      path: meal ? mealPath(groupId, meal.id) : menuPath(groupId),
    };
  },
};

export const menuNews = { cookChosen, cookReminder, dishRequestAnswered };
