import { wordPerson } from '@friends/core/groups/views';
import { KEPT_DAYS } from '@friends/core/reminders/sweep';
import { Completion, HandIn } from '@friends/core/tasks/rows';
import { isSnoozed, type Todo } from '@friends/core/tasks/todo';
import { historyThread } from '@friends/core/tasks/views';
import { capitalised } from '@friends/core/words';
import type { ReactNode } from 'react';
import { useDates } from '../../../session/useDates';
import { useLive } from '../../../session/useLive';
import { Card } from '../../../ui/Card';
import { Text } from '../../../ui/Text';
import { radius, space, themedStyles } from '../../../ui/theme';
import { CompletionLine } from '../history/CompletionLine';
import { wordSnooze } from '../wording';
import { HandInCard } from './HandInCard';

/** What has become of a task lately: handed in, done, sent back, snoozed or deleted. */
export function Standing({ todo }: { todo: Todo }): ReactNode {
  const { groupId, task, series, state, returned } = todo;
  const styles = useStyles();
  const dates = useDates();
  const handIns = useLive(({ view }) => view.list(HandIn, task.space, task.id), [task]);
  const latest = useLive(
    (session) =>
      series.latest &&
      session.find(Completion, historyThread(groupId), {
        id: series.latest.completionId,
        sort: series.latest.at,
      }),
    [groupId, series.latest],
  );
  const note = useLive(
    ({ view, personId }) => {
      if (state === 'deleted') return `This task was deleted. It can be restored for ${KEPT_DAYS} days.`;
      if (state !== 'open') return state === 'lapsed' && 'Its last date has passed.';
      if (isSnoozed(todo, dates.now)) return wordSnooze(todo, dates);
      if (!returned?.by) return returned && 'The photo didn’t arrive, so this doesn’t count yet.';
      const sender = capitalised(wordPerson(view, groupId, returned.by, personId));
      return `${sender} sent this back${returned.note ? `: “${returned.note}”` : '.'}`;
    },
    [dates, todo],
  );
  return (
    <>
      {note ? (
        <Text weight="semibold" color="accentText" style={styles.note}>
          {note}
        </Text>
      ) : null}
      {handIns.map((handIn) => (
        <HandInCard key={handIn.id} handIn={handIn} />
      ))}
      {latest && typeof latest !== 'string' && !handIns.some(({ id }) => id === latest.id) && (
        <Card>
          <CompletionLine completion={latest} onItsTask={state === 'done' ? 'finished' : 'movedOn'} />
        </Card>
      )}
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  note: {
    padding: space.md,
    borderRadius: radius.tile,
    backgroundColor: colors.softAccent,
    overflow: 'hidden',
  },
}));
