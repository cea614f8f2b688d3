import { shownTools } from '../groups/views';
import type { Days } from '../time/days';
import { type BirthdayEntry, birthdaySource } from './birthdaySource';
import type { AgendaSource, Entry, Outlook } from './entry';
import { endedEvents, type EventEntry, eventSource } from './eventSource';

export type AgendaEntry = EventEntry | BirthdayEntry;
type Source = AgendaSource<AgendaEntry>;

const SOURCES: readonly Source[] = [birthdaySource, eventSource];

function narrowed(outlook: Outlook, { tool }: Source): Outlook {
  const { groups, withOwn, toolsOff } = outlook;
  if (!tool) return outlook;
  return {
    ...outlook,
    groups: groups.filter((group) => shownTools(group, toolsOff).includes(tool)),
    withOwn: withOwn && !toolsOff.includes(tool),
  };
}

const earliestFirst = (a: Entry, b: Entry): number => a.when.startsAt - b.when.startsAt;

/** All that touch these days, earliest first. */
export function entriesOn(outlook: Outlook, days: Days): AgendaEntry[] {
  return SOURCES.flatMap((source) => source.on(narrowed(outlook, source), days)).sort(earliestFirst);
}

/** What is coming, each thing once. Earliest first. */
export function nextEntries(outlook: Outlook, now: number): AgendaEntry[] {
  return SOURCES.flatMap((source) => source.next(narrowed(outlook, source), now)).sort(earliestFirst);
}

/** Latest first. */
export const endedEntries = (outlook: Outlook, now: number): AgendaEntry[] =>
  endedEvents(narrowed(outlook, eventSource), now);
