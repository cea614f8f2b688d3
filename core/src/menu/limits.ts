export const MAX_DISHES = 500;
export const MAX_MEALS_A_DAY = 12;
export const MAX_DISH_REQUESTS = 100;
export const MAX_SERVINGS = 100;
export const MAX_GUESTS = 50;
/** How far the menu reaches into the past and the future. */
export const MENU_REACH_DAYS = 365;
