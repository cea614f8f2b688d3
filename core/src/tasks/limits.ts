/** Checklist items and subtasks together. */
export const MAX_STEPS = 100;
export const MAX_COLUMNS = 10;
