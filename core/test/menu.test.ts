import fc from 'fast-check';
import { expect, test } from 'vitest';
import { feedOf } from '../src/activity/feed';
import { addChild, addChildToGroup } from '../src/children/commands';
import { switchTool } from '../src/groups/groupCommands';
import { joinGroup, openInvite } from '../src/groups/inviteCommands';
import { leaveGroup } from '../src/groups/memberCommands';
import { addPlaceholder } from '../src/groups/placeholders';
import { groupOf } from '../src/groups/rows';
import { addItems } from '../src/lists/adding';
import { createList } from '../src/lists/listCommands';
import { itemsOn } from '../src/lists/rows';
import { namedLists } from '../src/lists/views';
import { addDish, deleteDish, dishNamed, editDish } from '../src/menu/dishes';
import { setEating, setMealGuests } from '../src/menu/eating';
import { editMeal, mealIdFor, planMeal, removeMeal, restoreMeal } from '../src/menu/meals';
import { mealsToShopFor } from '../src/menu/needs';
import { askingsFor, declineDishRequest, requestDish } from '../src/menu/requests';
import { Attendance, BLANK_DISH, Dish, DishRequest, Meal } from '../src/menu/rows';
import { dishChoices, findDishes } from '../src/menu/search';
import { addIngredients, forgetIngredients } from '../src/menu/shopping';
import { eatersAt, menuOn, openAskings, weekFrom } from '../src/menu/views';
import { alertFor } from '../src/notifications/rules';
import { wordItem } from '../src/quantities/words';
import { NO_ONE } from '../src/reminders/alarms';
import { ringAlarm } from '../src/reminders/ringAlarm';
import { mainSpace } from '../src/sync/space';
import { addDays, utcDateAt } from '../src/time/days';
import { ZONE } from './calendar';
import { NOW, setTable } from './table';

const TODAY = utcDateAt(NOW);
const dinnerIn = (days) => ({ date: addDays(TODAY, days), mealtime: 'dinner' });

/** The table with Bo's child Mila, so that four eat. */
function setMenu() {
  const table = setTable();
  const { reader, run, newId, groupId, ana, bo } = table;
  const mila = newId();
  run(ana, switchTool, { tool: 'menu', on: true });
  run(bo, addChild, { childId: mila, name: 'Mila', birthday: null });
  run(bo, addChildToGroup, { childId: mila });
  const named = (name) => dishNamed(reader, groupId, name);
  const planOf = (name, days) => ({
    ...named(name),
    ...dinnerIn(days),
    mealId: mealIdFor(reader, named(name), dinnerIn(days)),
    zone: ZONE,
  });
  const mealIds = (from = TODAY) =>
    mealsToShopFor(reader, groupId, weekFrom(from), TODAY).map(({ id }) => id);
  const items = () =>
    namedLists(reader, groupId).flatMap((list) => itemsOn(reader, list).map(({ data }) => data));
  return {
    ...table,
    mila,
    named,
    planOf,
    mealIds,
    items,
    /** Returns the input that planned it. */
    plan(name, days, ingredients, servings = 4) {
      if (ingredients)
        run(ana, addDish, { dishId: newId(), details: { ...BLANK_DISH, name, ingredients, servings } });
      const input = planOf(name, days);
      expect(run(ana, planMeal, input).refusal).toBeUndefined();
      return input;
    },
    /** Presses Add ingredients, and returns all that is on the lists. */
    shop(input) {
      expect(run(bo, addIngredients, { mealIds: mealIds(), ...input }).refusal).toBeUndefined();
      return items().map(wordItem);
    },
    week: () => menuOn(reader, groupId, weekFrom(TODAY)),
    alertOf: ({ news, now }, person) =>
      news[0] && alertFor(reader, news[0], person, { now, toolsOff: [] })?.body,
    ring({ jobs }, type) {
      const { payload } = jobs.find((job) => job.payload.type === type);
      return run(NO_ONE, ringAlarm, payload, payload.at);
    },
  };
}

test('2 leeks and 1 leek are 3, 300 g and 0.5 kg of rice are 800 g, and adding twice is the same as once', () => {
  const { plan, shop, items } = setMenu();
  plan('Risotto', 0, '2 leeks, sliced\n300 g rice\nsalt');
  plan('Paella', 1, '1 leek\n0.5 kg rice\nsalt, to taste');
  plan('Eaten already', -1, '6 eggs');
  const once = ['3 leeks', '800 g rice', 'salt'];
  expect([shop(), shop()]).toEqual([once, once]);
  expect(items()[0].note).toBe('Risotto (sliced); Paella');
});

test('recipes that word a thing differently ask for one item, and tins are bought whole', () => {
  const { plan, shop, items } = setMenu();
  plan('Chilli', 0, '1 large onion\n2 celery sticks\n400g can beans\n1 tbsp finely chopped dill', 3);
  plan('Stew', 1, '2 onions sliced\n1 stick celery\n1 x 400g tin beans\ndill to serve');
  expect(shop()).toEqual(['4 onions', '4 sticks celery', '3 × 400 g cans beans', '1⅓ tbsp dill']);
  expect(items()[0].note).toBe('Chilli (large); Stew (sliced)');
});

test('a dish for 4 with 400 g of pasta, planned for 6, needs 600 g', () => {
  const { plan, shop, run, ana, cleo } = setMenu();
  plan('Pasta', 0, '400 g pasta');
  run(cleo, setEating, { ...dinnerIn(0), personId: cleo, isEating: false });
  run(ana, setMealGuests, { ...dinnerIn(0), guests: 3 });
  expect(shop()).toEqual(['600 g pasta']);
});

test('ingredients go to the oldest shopping list and add to what is on it', () => {
  const { plan, shop, run, newId, ana } = setMenu();
  const [listId, later] = [newId(), newId()];
  for (const id of [listId, later]) run(ana, createList, { listId: id, name: 'Shop', isShopping: true });
  run(ana, addItems, { listId, text: '1 leek' });
  plan('Soup', 0, '2 leeks');
  expect(shop()).toEqual(['3 leeks']);
});

test('after a change only the difference is added, and the rest of a tin counts', () => {
  const { plan, shop, run, ana } = setMenu();
  const { dishId } = plan('Chilli', 0, '400 g mince\n1 tin beans');
  const withGuests = (guests) => run(ana, setMealGuests, { ...dinnerIn(0), guests }) && shop().toSorted();
  expect([1, 2, 0].map(withGuests)).toEqual([
    ['2 tins beans', '500 g mince'],
    ['2 tins beans', '600 g mince'],
    ['2 tins beans', '600 g mince'],
  ]);
  run(ana, editDish, { dishId, changes: { ingredients: '0.7 kg mince\n1 tin beans\n1 lime' } });
  expect(shop()).toEqual(['700 g mince', '1 lime', '2 tins beans']);
});

test('a moved meal is not bought for again, and a dish that replaces another uses what is spare', () => {
  const { plan, shop, mealIds, run, ana } = setMenu();
  const [soup, risotto] = [plan('Soup', 0, '2 leeks'), plan('Risotto', 1, '300 g rice')];
  shop();
  run(ana, editMeal, { ...soup, changes: dinnerIn(8) });
  run(ana, removeMeal, risotto);
  plan('Paella', 2, '400 g rice');
  shop({ mealIds: mealIds(addDays(TODAY, 7)) });
  expect(shop()).toEqual(['400 g rice', '2 leeks']);
  run(ana, restoreMeal, risotto);
  expect(shop()).toEqual(['700 g rice', '2 leeks']);
});

test('what is at home is left out until starting afresh', () => {
  const { plan, shop, mealIds, run, ana } = setMenu();
  plan('Soup', 0, '2 leeks\n1 onion');
  expect([shop({ atHome: ['Onions'] }), shop()]).toEqual([['2 leeks'], ['2 leeks']]);
  run(ana, forgetIngredients, { mealIds: mealIds() });
  expect(shop({ atHome: ['leek'] })).toEqual(['1 onion', '2 leeks']);
});

test('whatever changes between presses, the list holds the most that the week ever needed, in whole things', () => {
  const change = fc.record({
    day: fc.nat(2),
    to: fc.nat(2),
    guests: fc.nat(5),
    isRemoved: fc.boolean(),
    presses: fc.nat(2),
  });
  const dish = fc.record({ eggs: fc.integer({ min: 1, max: 9 }), servings: fc.integer({ min: 1, max: 7 }) });
  fc.assert(
    fc.property(
      fc.tuple(dish, dish, dish),
      fc.array(change, { minLength: 4, maxLength: 8 }),
      (dishes, changes) => {
        const { plan, shop, items, week, run, ana } = setMenu();
        const meals = dishes.map(({ eggs, servings }, day) => plan(`${day}`, day, `${eggs} eggs`, servings));
        let most = 0;
        for (const { day, to, guests, isRemoved, presses } of changes) {
          run(ana, setMealGuests, { ...dinnerIn(day), guests });
          run(ana, editMeal, { ...meals[day], changes: dinnerIn(to) });
          run(ana, isRemoved ? removeMeal : restoreMeal, meals[to]);
          // In 420ths, which every number of servings divides.
          const needed = week().reduce(
            (sum, { dish: { data }, eaters }) =>
              sum + (420 / data.servings) * dishes[data.name].eggs * eaters.count,
            0,
          );
          for (let press = 0; press < presses; press++) {
            shop();
            most = Math.max(most, Math.ceil(needed / 420));
          }
          expect(items().flatMap(({ quantities }) => quantities)).toEqual(most ? [{ amount: most }] : []);
        }
      },
    ),
    { seed: 7, numRuns: 40 },
  );
});

test('two people who each type and plan the same dish get one meal', () => {
  const { planOf, week, run, ana, bo } = setMenu();
  const [hers, his] = [planOf('Pizza', 1), planOf(' pizza', 1)];
  expect([run(ana, planMeal, hers).refusal, run(bo, planMeal, his).refusal]).toEqual([undefined, undefined]);
  expect(week()).toMatchObject([{ dish: { data: { name: 'Pizza' } } }]);
  run(ana, editMeal, { ...hers, changes: dinnerIn(2) });
  for (const days of [1, 2]) run(bo, planMeal, planOf('Pizza', days));
  expect(week().map(({ meal }) => meal.data.date)).toEqual(['2027-01-10', '2027-01-11']);
});

test('someone who claims a placeholder stays out, and a cook who leaves neither cooks nor eats', () => {
  const { plan, week, run, reader, newId, signUp, groupId, ana, cleo } = setMenu();
  const [placeholder, sam, inviteId] = [newId(), signUp('Sam'), newId()];
  run(ana, addPlaceholder, { personId: placeholder, name: 'Sam' });
  run(ana, setEating, { ...dinnerIn(0), personId: placeholder, isEating: false });
  run(ana, openInvite, { inviteId, withHistory: false, claims: placeholder });
  run(sam, joinGroup, { inviteId });
  run(ana, editMeal, { ...plan('Soup', 0), changes: { cookId: cleo } });
  run(cleo, leaveGroup);
  expect(week()).toMatchObject([{ cook: undefined, eaters: { outIds: [sam], count: 3 } }]);
  run(sam, setEating, { ...dinnerIn(0), personId: sam, isEating: true });
  expect(eatersAt(reader, groupId, dinnerIn(0)).count).toBe(4);
});

test('a guardian requests for a child, and hears when that is declined or planned', () => {
  const { named, planOf, alertOf, run, reader, groupId, ana, bo, cleo, mila } = setMenu();
  const request = { ...named('Pancakes'), personId: mila };
  expect(run(cleo, requestDish, request).refusal).toBe('not_allowed');
  const asked = [1, 2].map(() => alertOf(run(bo, requestDish, request), ana));
  expect(asked).toEqual(['Bo requested “Pancakes” for Mila', undefined]);

  const decline = { requestId: openAskings(reader, groupId)[0].request.id, isDeclined: true };
  const declined = run(ana, declineDishRequest, decline);
  expect([bo, cleo].map((person) => alertOf(declined, person))).toEqual([
    'Ana declined Mila’s request.',
    undefined,
  ]);
  expect([bo, cleo].map((person) => askingsFor(reader, groupId, person, TODAY).length)).toEqual([1, 0]);

  const meal = planOf('Pancakes', 3);
  expect(alertOf(run(cleo, planMeal, meal), bo)).toBe('Cleo planned Mila’s request for Tue 12 Jan.');
  expect(run(ana, declineDishRequest, decline).news).toEqual([]);
  run(cleo, removeMeal, meal);
  expect(openAskings(reader, groupId)).toHaveLength(1);
});

test('the cook is told, and reminded on the morning that the meal was moved to', () => {
  const { plan, alertOf, ring, run, ana, bo, cleo } = setMenu();
  const meal = plan('Soup', 2);
  const chosen = run(ana, editMeal, { ...meal, changes: { cookId: cleo } });
  expect(alertOf(chosen, cleo)).toBe('Ana put you down to cook dinner on Mon 11 Jan.');
  const rung = ring(run(ana, editMeal, { ...meal, changes: dinnerIn(3) }), 'cook');
  expect([rung.now, alertOf(rung, cleo), alertOf(rung, bo)]).toEqual([
    Date.parse('2027-01-12T09:00+01:00'),
    'You cook dinner today · 4 eating',
    undefined,
  ]);
});

test('planning a week is one line of activity', () => {
  const { plan, reader, groupId, bo } = setMenu();
  const latest = () => feedOf(reader, groupOf(reader, groupId), bo, [])[0].sentence;
  expect(['Soup', 'Pie'].map((name, days) => plan(name, days) && latest())).toEqual([
    'Ana planned “Soup” for Sat 9 Jan',
    'Ana planned 2 meals',
  ]);
});

test('dishes are offered with the requested first, and found by name before ingredient', () => {
  const { plan, named, run, reader, groupId, bo } = setMenu();
  plan('Leek pie', 0);
  plan('Cawl', 0, '2 leeks');
  run(bo, requestDish, named('Tacos'));
  const found = (typed) => findDishes(dishChoices(reader, groupId), typed).map(({ data }) => data.name);
  expect(['', 'LEEK'].map(found)).toEqual([
    ['Tacos', 'Cawl', 'Leek pie'],
    ['Leek pie', 'Cawl'],
  ]);
});

test('a deleted dish stays for its meals, and all of it is erased a year on', () => {
  const { named, planOf, week, ring, run, reader, groupId, ana } = setMenu();
  const stored = () =>
    [Dish, Meal, Attendance, DishRequest].map((kind) => reader.list(kind, mainSpace(groupId)).length);
  run(ana, requestDish, named('Soup'));
  const planned = run(ana, planMeal, planOf('Soup', 0));
  run(ana, setMealGuests, { ...dinnerIn(0), guests: 1 });
  run(ana, deleteDish, named('Soup'));
  const afterAWeek = ring(planned, 'menuSweep');
  expect(week()).toMatchObject([{ dish: { data: { name: 'Soup' } } }]);
  expect([utcDateAt(ring(afterAWeek, 'menuSweep').now), stored()]).toEqual(['2028-01-10', [0, 0, 0, 0]]);
});

test('a day holds 12 dishes, and the menu reaches a year', () => {
  const { plan, planOf, run, ana } = setMenu();
  for (let count = 0; count < 12; count++) plan(`Tapa ${count}`, 0);
  expect([0, 365, 366, -366].map((days) => run(ana, planMeal, planOf('Soup', days)).refusal)).toEqual([
    'day_full',
    undefined,
    'beyond_menu',
    'beyond_menu',
  ]);
});
