import { MORNING } from '../time/localTime';

const DAY_PARTS = {
  midnight: '23:59',
  morning: MORNING,
  afternoon: '15:00',
  evening: '19:00',
  night: '20:00',
};

const EARLY = /\b(?:morning|breakfast|wake|alarm|school run)/i;
const LATE = /evening|night|\b(?:dinner|supper|drinks|party|bed)/i;

export function timeOfDayPart(text: string): string | undefined {
  return Object.entries(DAY_PARTS).find(([name]) => new RegExp(`\\b(?:to)?${name}`, 'i').test(text))?.[1];
}

/** The hour that someone means who gave no "am" or "pm": "at 8" is in the evening, and "at 9" in the morning. */
export function likelyHour(hour: number, line: string): number {
  if (hour === 0 || hour >= 12 || (hour > 4 && EARLY.test(line))) return hour;
  return hour <= 8 || LATE.test(line) ? hour + 12 : hour;
}
