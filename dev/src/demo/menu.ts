import { myChildren } from '@friends/core/children/rows';
import { dishNamed } from '@friends/core/menu/dishes';
import { setEating, setMealGuests } from '@friends/core/menu/eating';
import { editMeal } from '@friends/core/menu/meals';
import { requestDish } from '@friends/core/menu/requests';
import { dayFromNow } from '../harness/dayFromNow';
import { makeDish, plan } from '../harness/menu';
import type { Circle } from './groups';

const DISHES = [
  {
    name: 'Risotto',
    ingredients:
      '300 g risotto rice\n2 leeks, finely sliced\n250 g mushrooms\n1 l vegetable stock\n2 cloves garlic\nTo serve:\n60 g parmesan, grated',
    method:
      'Soften the leeks and garlic, then stir in the rice.\n\nAdd the hot stock a ladle at a time, for about 20 minutes.\n\nFry the mushrooms until brown, and fold them in with the parmesan.',
  },
  {
    name: 'Leek and potato soup',
    ingredients: '3 leeks\n500 g potatoes\n1 onion, chopped\n1 l vegetable stock\n100 ml cream',
  },
  {
    name: 'Chickpea curry',
    ingredients:
      '2 x 400g tins chickpeas\n1 tin coconut milk\n1 onion\n3 cloves garlic\n2 tbsp curry paste\n200 g spinach',
  },
  { name: 'Pancakes', ingredients: '250 g flour\n3 eggs\n500 ml oat milk\nbutter, for frying' },
];

export async function seedMenu({ ana, bo, cleo, dev, flat: groupId }: Circle): Promise<void> {
  for (const dish of DISHES) makeDish(bo, groupId, dish);
  for (const [name, days, cook] of [
    ['Risotto', 0, bo],
    ['Chickpea curry', 1, ana],
    ['Leek and potato soup', 3, dev],
  ] as const)
    bo.run(editMeal, { ...plan(bo, groupId, name, days), changes: { cookId: cook.personId } });
  plan(bo, groupId, 'Leftovers', 1, 'lunch');

  const dinner = { groupId, mealtime: 'dinner' } as const;
  for (const date of [0, 2].map(dayFromNow))
    bo.run(setEating, { ...dinner, date, personId: cleo.personId, isEating: false });
  bo.run(setMealGuests, { ...dinner, date: dayFromNow(1), guests: 2 });
  const [mila] = myChildren(bo.view, bo.personId);
  await bo.act(requestDish, { ...dishNamed(bo.view, groupId, 'Pancakes'), personId: mila?.data.personId });
}
