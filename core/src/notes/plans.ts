import { type EventDetails, EventWords } from '../events/rows';
import { startingWords } from '../events/startingWords';
import { defaultReminders, EventTime } from '../events/time';
import type { GroupRow } from '../groups/rows';
import { thingsAskedFor } from '../lists/fromMessage';
import { Line } from '../phrases/Line';
import { endOfRange } from '../phrases/ranges';
import { type Setting, takeTiming } from '../phrases/timing';
import { ItemsText } from '../quantities/lines';
import type { Reader } from '../sync/source';
import { type QuickAddSetting, readTask, type TaskReading } from '../tasks/quickAdd';
import { BLANK_TASK, type TaskDetails, TaskTitle } from '../tasks/rows';
import { type NoteLine, withoutHeadingSigns } from './lines';
import { VERB_FIRST } from './words';

/** An opening such as "Buy" or "We're out of". */
export const ASKS_TO_BUY =
  /^(?:(?:we|i)(?:['’]re|['’]m| are| am)? )?(?:(?:need to )?buy|needs?(?! to )|(?:run |ran )?out of|low on) /i;

export interface TargetList {
  toId: string;
  listId: string;
  name: string;
  isShopping: boolean;
}

/** Who sorts a note, and what it can be sorted into. */
export interface Desk extends Omit<QuickAddSetting, 'now' | 'rejected'> {
  reader: Reader;
  hasTasks: boolean;
  hasCalendar: boolean;
  /** Those that a line can send its task to with a "#". */
  groups: readonly GroupRow[];
  /** The likeliest first. */
  lists: readonly TargetList[];
}

export type TaskPlan = { tool: 'tasks'; toId: string; details: TaskDetails };
export type ListPlan = TargetList & { tool: 'lists'; text: string };
export type EventPlan = { tool: 'calendar'; toId: string; details: EventDetails };
/** Its line names no day, so someone has to pick one. */
export type UndatedEvent = { tool: 'calendar'; toId: string; words: Omit<EventDetails, 'time'> };

/** What one line is to become, or several together. */
export type Plan = TaskPlan | ListPlan | EventPlan;

/** The line to read, as of when it was written. A heading such as "Saturday:" or "Bo:" is a part of it. */
function firstOf(desk: Desk, [line]: readonly NoteLine[]): [string, Desk & Setting] {
  const { text = '', heading, isHeading, writtenAt: now = 0 } = line ?? {};
  const setting = { ...desk, now };
  if (isHeading) return [withoutHeadingSigns(text), setting];
  const isUnderstood = heading && readTask(desk.reader, `${heading}: …`, setting).details.title === '…';
  return [isUnderstood ? `${heading}: ${text}` : text, setting];
}

/** The other lines go under the title, and so does all of a first that is too long to be one. */
function titleAndRest(read: string, lines: readonly NoteLine[], longest: number | null): [string, string] {
  const texts = lines.map(({ text }) => text);
  const title = read || (texts[0] ?? '');
  return title.length > (longest ?? Infinity)
    ? [startingWords(title).title, texts.join('\n')]
    : [title, texts.slice(1).join('\n')];
}

function taskPlan(toId: string, details: TaskDetails, lines: readonly NoteLine[]): TaskPlan {
  const [title, notes] = titleAndRest(details.title, lines, TaskTitle.maxLength);
  return { tool: 'tasks', toId, details: { ...details, title, notes } };
}

/** "Bo to book the van" asks Bo, while "Mila to football" asks nobody. */
function readAsRequest(text: string, setting: Desk & Setting): TaskReading | undefined {
  const [, deed = ''] = / to (.+)/i.exec(text) ?? [];
  const reading = VERB_FIRST.test(deed) ? readTask(setting.reader, `Ask ${text}`, setting) : undefined;
  return reading?.details.title.startsWith('Ask ') ? undefined : reading;
}

export function asTask(desk: Desk, lines: readonly NoteLine[]): TaskPlan {
  const first = firstOf(desk, lines);
  const { groupId, details } = readAsRequest(...first) ?? readTask(desk.reader, ...first);
  return taskPlan(groupId, details, lines);
}

export const withTime = ({ tool, toId, words }: UndatedEvent, time: EventTime): EventPlan => ({
  tool,
  toId,
  details: { ...words, time, reminders: defaultReminders(time) },
});

/** Names stay in its title, since an event is for the whole group. */
export function asEvent(desk: Desk, lines: readonly NoteLine[]): EventPlan | UndatedEvent {
  const [text, setting] = firstOf(desk, lines);
  const line = new Line(text);
  const timing = takeTiming(line, setting);
  const [title, description] = titleAndRest(line.rest(), lines, EventWords.shape.title.maxLength);
  const event: UndatedEvent = {
    tool: 'calendar',
    toId: desk.home,
    words: { title, description, placeName: '' },
  };
  const end = timing && endOfRange(line, timing.start, setting);
  const time = EventTime.safeParse({ ...timing, end, zone: desk.zone }).data;
  return time ? withTime(event, time) : event;
}

/** Undefined for a line that is too long for a list. */
export function asItems(list: TargetList, { text: written }: NoteLine): ListPlan | undefined {
  const isSentence = ASKS_TO_BUY.test(written) || /^(?:get|grab|pick up) |^[^:]+, [^:]+ and /i.test(written);
  const text = list.isShopping && isSentence ? thingsAskedFor(written).join('\n') : written;
  return ItemsText.safeParse(text).success ? { tool: 'lists', ...list, text } : undefined;
}

/** All that a line could become. The second task keeps every word, in case a date or name was misread. */
export function plansFor(desk: Desk, line: NoteLine): (Plan | UndatedEvent)[] {
  const [task, asWritten] = [asTask(desk, [line]), taskPlan(desk.home, BLANK_TASK, [line])];
  const tasks = task.details.title === asWritten.details.title ? [task] : [task, asWritten];
  return [
    ...(desk.hasTasks ? tasks : []),
    ...(desk.hasCalendar ? [asEvent(desk, [line])] : []),
    ...desk.lists.flatMap((list) => asItems(list, line) ?? []),
  ];
}
