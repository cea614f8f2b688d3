import { Dish } from '@friends/core/menu/rows';
import { dishesOf } from '@friends/core/menu/views';
import type { CardType } from '../cards/CardType';
import { TOOLS } from '../groups/emblems';
import { DISH_GONE, DishCard } from './dishes/DishCard';

export const dishCard: CardType = {
  kind: Dish,
  tool: 'menu',
  icon: TOOLS.menu.icon,
  words: { name: 'Dish', create: 'New dish', gone: DISH_GONE },
  Card: DishCard,
  choices: (reader, group) =>
    dishesOf(reader, group.id)
      .reverse()
      .map(({ id, data }) => ({ label: data.name, card: { kind: Dish.name, id } })),
  openForm: (go, origin) => go.to('NewDish', origin),
};
