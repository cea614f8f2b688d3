/** Of a group or a person, without the sorted and deleted ones. */
export const MAX_NOTES = 500;
export const MAX_NOTE_LENGTH = 4000;
export const MAX_NOTE_LINES = 200;
