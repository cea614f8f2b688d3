import { isAllDay } from '../events/time';
import { guessStore } from '../lists/guessStore';
import { wasBoughtBefore } from '../lists/memory';
import { itemKey } from '../quantities/item';
import { readItems } from '../quantities/lines';
import { mainSpace } from '../sync/space';
import type { NoteLine } from './lines';
import { asEvent, asItems, ASKS_TO_BUY, asTask, type Desk, type ListPlan, type Plan } from './plans';
import { FACT, GROCERY, OCCASION, SHOPPING_HEADING, VERB_FIRST } from './words';

const FEW_WORDS = /^\S+(?: \S+){0,2}$/;

function namesGoods({ reader, lists }: Desk, { text }: ListPlan): boolean {
  const homes = [...new Set(lists.map(({ toId }) => toId))];
  return readItems(text).some(
    ({ name, quantities }) =>
      !VERB_FIRST.test(name) &&
      (quantities.length > 0 ||
        (FEW_WORDS.test(name) && (GROCERY.test(name) || guessStore(name) !== 'grocery')) ||
        homes.some((home) => wasBoughtBefore(reader, mainSpace(home), name))),
  );
}

/** Null to leave the line in the note, and undefined if its words give nothing away. */
function evidentPlan(desk: Desk, line: NoteLine, items: ListPlan | undefined): Plan | null | undefined {
  const { home, lists, hasTasks, hasCalendar } = desk;
  const heading = itemKey(line.heading);
  const named = lists.find(({ toId, name }) => toId === home && heading && itemKey(name) === heading);
  if (named) return asItems(named, line);
  if (SHOPPING_HEADING.test(line.heading)) return items;

  const task = asTask(desk, [line]);
  const { title, due, assigneeIds, points } = task.details;
  const isChore = VERB_FIRST.test(title) || points > 0;
  if (!isChore && FACT.test(line.text)) return null;
  const isOccasion = OCCASION.test(title) || (due && !isAllDay(due) && assigneeIds.length === 0);
  const event = due && hasCalendar && (!hasTasks || (isOccasion && !isChore)) && asEvent(desk, [line]);
  if (event && 'details' in event) return event;
  const isMeant = due !== null || assigneeIds.length > 0 || points > 0 || task.toId !== home;
  if (items && !isMeant && (ASKS_TO_BUY.test(line.text) || namesGoods(desk, items))) return items;
  if (isMeant || isChore || isOccasion || !FEW_WORDS.test(line.text)) return hasTasks ? task : null;
  return undefined;
}

/** A guess for each line. A few unknown words are an item if most of the other lines are, and else a task. */
export function propose(desk: Desk, lines: readonly NoteLine[]): (Plan | null)[] {
  const [list] = desk.lists;
  const readings = lines.map((line) => {
    const items = list && asItems(list, line);
    return { line, items, plan: evidentPlan(desk, line, items) };
  });
  const evident = readings.flatMap(({ plan }) => plan ?? []);
  const isShopping = evident.filter(({ tool }) => tool === 'lists').length > evident.length / 2;
  return readings.map(({ line, items = null, plan }) => {
    if (plan !== undefined) return plan;
    return desk.hasTasks && !isShopping ? asTask(desk, [line]) : items;
  });
}
