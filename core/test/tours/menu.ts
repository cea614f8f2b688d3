import { derivedId } from '../../src/derivedId';
import { BLANK_DISH } from '../../src/menu/rows';
import { ana, bo, newIds, step } from './cast';

const [dishId, mealId] = newIds();
const soup = { dishId, name: 'Soup' };
const dinner = { date: '2027-01-12', mealtime: 'dinner' };
const requestId = derivedId(dishId, ana);

export const MENU_TOUR = [
  step('addDish', 'member', { dishId, details: { ...BLANK_DISH, name: 'Soup' } }),
  step('editDish', 'member', { dishId, changes: { ingredients: '2 leeks' } }),
  step('requestDish', 'member', soup),
  step('requestDish', 'nobody', { ...soup, personId: ana }),
  step('declineDishRequest', 'member', { requestId, isDeclined: true }),
  step('planMeal', 'member', { ...soup, ...dinner, mealId, zone: 'Europe/Amsterdam' }),
  step('withdrawDishRequest', 'nobody', { requestId }),
  step('editMeal', 'member', { mealId, changes: { cookId: bo } }),
  step('setEating', 'member', { ...dinner, personId: bo, isEating: false }),
  step('setMealGuests', 'member', { ...dinner, guests: 2 }),
  step('addIngredients', 'member', { mealIds: [mealId] }),
  step('forgetIngredients', 'member', { mealIds: [mealId] }),
  step('removeMeal', 'member', { mealId }),
  step('restoreMeal', 'member', { mealId }),
  step('deleteDish', 'member', { dishId }),
  step('restoreDish', 'member', { dishId }),
];
