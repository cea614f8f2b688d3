export const MAX_LISTS = 100;
export const MAX_LIST_ITEMS = 2000;
