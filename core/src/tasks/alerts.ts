import { wordTimeAndPlace } from '../events/words';
import { speakersFor } from '../groups/rows';
import { personIn, wordPerson } from '../groups/views';
import type { PersonId } from '../ids';
import type { NewsType, Wording } from '../notifications/wording';
import { taskPath } from '../paths';
import type { News } from '../sync/news';
import type { Reader } from '../sync/source';
import { homeOf } from '../sync/space';
import { listed } from '../words';
import { completeTask } from './completing';
import { HandIn, Task } from './rows';
import { isSnoozed, type Todo, todoOf } from './todo';
import { likelyDoer } from './views';

interface Situation {
  reader: Reader;
  news: News;
  todo: Todo;
  me: PersonId;
  now: number;
  actor: string;
  /** Those of its doers whom the reader speaks for, such as "you and Mia". */
  names: string;
  /** Such as "Due Tue 12 Jan, 19:00", or empty. */
  due: string;
}

/** While the task is open, and is still the reader's or their child's to do. */
function aboutOpenTask(
  say: (situation: Situation) => Pick<Wording, 'kind' | 'body' | 'buttons'> | undefined,
): NewsType {
  return {
    word(reader, news, me, now) {
      const task = reader.get(Task, news.space, news.id);
      const todo = task && todoOf(reader, task, { now });
      if (todo?.state !== 'open') return undefined;
      const { groupId, doerIds, title, due: time } = todo;
      const nameOf = (id: PersonId): string => wordPerson(reader, groupId, id, me);
      const mine = doerIds.filter((id) => speakersFor(reader, groupId, [id]).includes(me));
      const when = time && wordTimeAndPlace(reader, { time, placeName: '' }, me).replace(', all day', '');
      const words = {
        actor: nameOf(news.actor),
        names: listed(mine.map(nameOf)),
        due: when ? `Due ${when}` : '',
      };
      const said = say({ reader, news, todo, me, now, ...words });
      return said && { ...said, tool: 'tasks', topic: title, path: taskPath(groupId, news.id) };
    },
  };
}

const taskAssigned = aboutOpenTask(({ actor, names, due }) =>
  names ? { kind: 'tasks', body: `${actor} gave this task to ${names}. ${due}`.trim() } : undefined,
);

const taskReminder = aboutOpenTask(({ reader, news, todo, me, now, names, due }) => {
  const { groupId, round, doerIds, series } = todo;
  if (news.part !== String(round) || isSnoozed(todo, now) || (doerIds.length > 0 && !names)) return undefined;
  const input = { groupId, taskId: news.id, round, personId: likelyDoer(reader, todo, me) };
  const done = { command: completeTask.name, input, idField: 'completionId' };
  return {
    kind: 'reminders',
    body: `${due || 'Still to do'}${names === 'you' ? '' : ` · for ${names || 'anyone'}`}`,
    // A photo can't be taken from an alert.
    buttons: series.needsProof ? undefined : { set: 'done', actions: { done } },
  };
});

const taskSentBack = aboutOpenTask(({ actor, todo: { returned } }) => ({
  kind: 'tasks',
  body: `${actor} sent this back${returned?.note ? `: ${returned.note}` : '.'}`,
}));

const proofFailed: NewsType = {
  ...aboutOpenTask(() => ({ kind: 'tasks', body: 'The photo didn’t arrive, so this doesn’t count yet.' })),
  reachesActor: true,
};

const taskToApprove: NewsType = {
  word(reader, { space, id }) {
    const handIn = reader.get(HandIn, space, id)?.data;
    if (!handIn?.needsApproval) return undefined;
    const groupId = homeOf(space);
    return {
      kind: 'tasks',
      tool: 'tasks',
      topic: handIn.title,
      body: `${personIn(reader, groupId, handIn.doerId).name} did this. Have a look and approve it.`,
      path: taskPath(groupId, handIn.taskId),
    };
  },
};

export const taskNews = { taskAssigned, taskReminder, taskSentBack, proofFailed, taskToApprove };
