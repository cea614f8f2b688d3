import { wordPerson } from '@friends/core/groups/views';
import type { PersonId } from '@friends/core/ids';
import { completeTask, undoCompletion } from '@friends/core/tasks/completing';
import { HandIn, taskOf } from '@friends/core/tasks/rows';
import type { Todo } from '@friends/core/tasks/todo';
import { likelyDoer } from '@friends/core/tasks/views';
import { joined } from '@friends/core/words';
import { useClient, useSession } from '../../session/contexts';
import { useDates } from '../../session/useDates';
import { useRun } from '../../session/useRun';
import { showToast } from '../../ui/toast';
import type { NewPicture } from '../media/preparePicture';
import { useChangePicture } from '../media/useChangePicture';
import { useRoundRef } from './useTodos';
import { wordDue } from './wording';

/** Gets the occurrence in its new state, even if its task has moved on to the next. */
export type OnTicked = (todo: Todo) => void;

interface Ticking {
  personId?: PersonId;
  helperIds?: PersonId[];
  onTicked?: OnTicked;
}

/** Ticks or unticks an occurrence. One that needs proof asks for its photo first. */
export function useTick(
  todo: Todo,
  { personId, helperIds, onTicked }: Ticking = {},
): (isTicked: boolean) => void {
  const { view, personId: me } = useSession();
  const client = useClient();
  const dates = useDates();
  const run = useRun();
  const ref = useRoundRef(todo);
  const { groupId, task, series, points } = todo;
  const askForProof = useChangePicture({
    title: 'This task needs a photo as proof',
    purpose: 'proof',
    isFilled: false,
    set: complete,
  });

  function undo(completionId: string): void {
    if (run(undoCompletion, { ...ref, completionId })) onTicked?.({ ...todo, state: 'open' });
  }

  function complete(proof: NewPicture | null): boolean {
    const [completionId, doerId] = [client.newId(), personId ?? likelyDoer(view, todo, me)];
    if (!run(completeTask, { ...ref, completionId, personId: doerId, helperIds, proof })) return false;
    const { latest, due, isDone } = taskOf(view, groupId, task.id)?.data ?? series;
    const done = doerId === me ? 'Done' : `Done by ${wordPerson(view, groupId, doerId, me)}`;
    const handIn = view.get(HandIn, task.space, completionId)?.data;
    const wait = handIn?.needsApproval ? 'Sent for approval' : 'It counts once the photo has arrived';
    const words = handIn
      ? wait
      : joined([done, points > 0 && `+${points}`, !isDone && due && `Next: ${wordDue(due, dates)}`]);
    showToast(words, () => undo(completionId));
    onTicked?.({ ...todo, state: 'done', series: { ...series, latest } });
    return true;
  }

  return (isTicked) => {
    if (isTicked && series.needsProof) askForProof();
    else if (isTicked) complete(null);
    else if (series.latest) undo(series.latest.completionId);
  };
}
