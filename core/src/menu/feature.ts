import type { Feature } from '../sync/model';
import { addDish, deleteDish, editDish, restoreDish } from './dishes';
import { setEating, setMealGuests } from './eating';
import { editMeal, planMeal, removeMeal, restoreMeal } from './meals';
import { declineDishRequest, requestDish, withdrawDishRequest } from './requests';
import { Attendance, Dish, DishRequest, Meal } from './rows';
import { addIngredients, forgetIngredients } from './shopping';

export const menu: Feature = {
  kinds: [Dish, Meal, Attendance, DishRequest],
  commands: [
    addDish,
    editDish,
    deleteDish,
    restoreDish,
    planMeal,
    editMeal,
    removeMeal,
    restoreMeal,
    setEating,
    setMealGuests,
    requestDish,
    declineDishRequest,
    withdrawDishRequest,
    addIngredients,
    forgetIngredients,
  ],
};
