import { addDays } from '../time/days';
import { type AgendaEntry, entriesOn, nextEntries } from './entries';
import type { Outlook } from './entry';

/** In days from today. The first are short, so that a full agenda opens at once. */
const STAGE_ENDS = [7, 14, 28, 56, 84, 112, 140, 168, 196, 224, 252, 280, 308, 336, 366];

/**
 * Everything from today on, as stages to work out one after the other. Repeats are unrolled for a year;
 * the last stage has whatever comes for the first time after that.
 */
export function stagesAhead(outlook: Outlook, today: string): (() => AgendaEntry[])[] {
  const within = STAGE_ENDS.map((end, index) => () => {
    const from = addDays(today, STAGE_ENDS[index - 1] ?? 0);
    return entriesOn(outlook, { from, to: addDays(today, end - 1) }).filter(
      ({ when }) => index === 0 || when.firstDay >= from,
    );
  });
  const horizon = addDays(today, Math.max(...STAGE_ENDS));
  const beyond = (): AgendaEntry[] =>
    nextEntries(outlook, Date.parse(today)).filter(({ when }) => when.firstDay >= horizon);
  return [...within, beyond];
}
