import { placeOf } from '@friends/core/chat/place';
import { childOf } from '@friends/core/children/rows';
import { datePollOf, Mark } from '@friends/core/datePolls/rows';
import { drawOf } from '@friends/core/draws/rows';
import { QUICK_REPLIES, QuickReply } from '@friends/core/events/eventChat';
import { Answer, eventOf } from '@friends/core/events/rows';
import { startingWords } from '@friends/core/events/startingWords';
import { Cost } from '@friends/core/expenses/cost';
import { expenseOf } from '@friends/core/expenses/rows';
import { wordMoney } from '@friends/core/expenses/words';
import { friendOf } from '@friends/core/friends/rows';
import { groupOf, memberOf } from '@friends/core/groups/rows';
import { PersonId, Uuid } from '@friends/core/ids';
import { rewardOf } from '@friends/core/kids/rows';
import { itemMeant } from '@friends/core/lists/access';
import { listOf } from '@friends/core/lists/rows';
import { anyDishOf, anyMealOf } from '@friends/core/menu/access';
import { noteOf } from '@friends/core/notes/rows';
import type { Reader } from '@friends/core/sync/source';
import { taskOf } from '@friends/core/tasks/rows';
import { dateOf, PlainDate } from '@friends/core/time/localTime';
import { anyTripOf } from '@friends/core/trips/rows';
import { z } from 'zod';
import type { Dates } from '../../wording/dates';
import { ANSWER_WORDS } from '../events/wording';

const Priced = z.object({ cost: Cost.optional() });

/** The fields by which any command's input says what it is about. */
const Names = z
  .object({
    groupId: Uuid,
    chatId: Uuid,
    eventId: Uuid,
    albumId: Uuid,
    expenseId: Uuid,
    details: Priced,
    changes: Priced,
    pollId: Uuid,
    noteId: Uuid,
    taskId: Uuid,
    rewardId: Uuid,
    drawId: Uuid,
    childId: Uuid,
    tripId: Uuid,
    listId: Uuid,
    itemId: Uuid,
    dishId: Uuid,
    mealId: Uuid,
    personId: PersonId,
    occurrence: PlainDate,
    date: PlainDate,
    timeKey: z.string().transform(dateOf).pipe(PlainDate),
    answer: Answer.nullable(),
    mark: Mark.nullable(),
    reply: QuickReply,
  })
  .partial();

const MARK_WORDS: Record<Mark, string> = { ...ANSWER_WORDS, yes: 'Yes' };

/** Such as "Flat · Dinner · Friday · Going", as far as the device still knows those. */
export function subjectOf(reader: Reader, me: PersonId, input: unknown, dates: Dates): string {
  const named = Names.safeParse(input).data ?? {};
  const { groupId = me, chatId, eventId = named.albumId, pollId, listId, itemId, childId, personId } = named;
  const date = named.occurrence ?? named.timeKey ?? named.date;
  const cost = (named.details ?? named.changes)?.cost;
  const dishId = named.mealId
    ? anyMealOf(reader, { groupId, mealId: named.mealId })?.data.dishId
    : named.dishId;
  const parts = [
    groupOf(reader, groupId)?.data.name,
    chatId && placeOf(reader, { groupId, chatId }, me)?.title,
    eventId && eventOf(reader, groupId, eventId)?.data.title,
    pollId && datePollOf(reader, groupId, pollId)?.data.title,
    named.noteId && startingWords(noteOf(reader, { groupId, noteId: named.noteId })?.data.text ?? '').title,
    named.taskId && taskOf(reader, groupId, named.taskId)?.data.title,
    named.rewardId && rewardOf(reader, groupId, named.rewardId)?.data.name,
    named.expenseId && expenseOf(reader, groupId, named.expenseId)?.data.description,
    cost && wordMoney(cost),
    named.drawId && drawOf(reader, groupId, named.drawId)?.data.title,
    childId && childOf(reader, childId)?.data.name,
    listId && listOf(reader, { groupId, listId })?.data.name,
    listId && itemId && itemMeant(reader, { groupId, listId, itemId })?.data.name,
    dishId && anyDishOf(reader, { groupId, dishId })?.data.name,
    named.tripId && anyTripOf(reader, { groupId, tripId: named.tripId })?.data.title,
    personId && (memberOf(reader, groupId, personId) ?? friendOf(reader, me, personId))?.data.name,
    date && dates.date(date),
    named.answer && ANSWER_WORDS[named.answer],
    named.mark && MARK_WORDS[named.mark],
    named.reply && QUICK_REPLIES[named.reply],
  ];
  // A group's first chat has the group's name.
  return [...new Set(parts.filter(Boolean))].join(' · ');
}
