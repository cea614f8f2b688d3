import type { InGroup } from '@friends/core/groups/access';
import type { OfDish, OfMeal } from '@friends/core/menu/access';
import type { Screens } from '../../navigation/routes';
import type { CardOrigin } from '../cards/CardType';
import { DishesScreen } from './dishes/DishesScreen';
import { EditDishScreen, NewDishScreen } from './dishes/DishFormScreens';
import { DishScreen } from './dishes/DishScreen';
import { MealScreen } from './meal/MealScreen';
import { PlanMealScreen } from './PlanMealScreen';
import { RequestDishScreen } from './RequestDishScreen';
import { AddIngredientsScreen } from './shopping/AddIngredientsScreen';
import { MenuScreen } from './week/MenuScreen';

export type MenuRoutes = {
  Menu: InGroup & { from?: string };
  PlanMeal: InGroup & { date?: string };
  RequestDish: InGroup;
  AddIngredients: InGroup & { from?: string; mealId?: string };
  Meal: OfMeal;
  Dishes: InGroup;
  NewDish: InGroup & Partial<CardOrigin>;
  Dish: OfDish;
  EditDish: OfDish;
};

const MENU = 'groups/:groupId/menu';

export const menuScreens: Screens<keyof MenuRoutes> = {
  Menu: { path: MENU, title: 'Week menu', Screen: MenuScreen },
  PlanMeal: { path: `${MENU}/plan`, title: 'Plan a meal', Screen: PlanMealScreen },
  RequestDish: { path: `${MENU}/request`, title: 'Request a dish', Screen: RequestDishScreen },
  AddIngredients: { path: `${MENU}/ingredients`, title: 'Add ingredients', Screen: AddIngredientsScreen },
  Meal: { path: `${MENU}/meals/:mealId`, title: 'Meal', Screen: MealScreen },
  Dishes: { path: `${MENU}/dishes`, title: 'Dishes', Screen: DishesScreen },
  NewDish: { path: `${MENU}/dishes/new`, title: 'New dish', Screen: NewDishScreen },
  Dish: { path: `${MENU}/dishes/:dishId`, title: 'Dish', Screen: DishScreen },
  EditDish: { path: `${MENU}/dishes/:dishId/edit`, title: 'Edit dish', Screen: EditDishScreen },
};
