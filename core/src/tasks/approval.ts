import { currentId, speakersFor } from '../groups/rows';
import type { Refusal } from '../refusal';
import { defineCommand } from '../sync/command';
import type { RowRef } from '../sync/row';
import { homeOf, mainSpace } from '../sync/space';
import type { Transaction } from '../sync/transaction';
import { inAnyTasks, mayApprove } from './access';
import { saveTask, todoFor } from './changeTask';
import { OfCompletion, takeBack } from './completing';
import { pay } from './points';
import { Completion, HandIn, type HandInRow, type Occurrence, ReturnNote, Task } from './rows';

function giveBack(tx: Transaction, { space, id, data }: HandInRow, returned: Occurrence['returned']): void {
  const groupId = homeOf(space);
  takeBack(tx, { groupId, taskId: data.taskId, completionId: id }, returned);
  const to = speakersFor(tx, groupId, [currentId(tx, groupId, data.doerId)]);
  tx.tell(returned?.by ? 'taskSentBack' : 'proofFailed', Task, space, data.taskId, to);
}

/**
 * Pays a hand-in once nothing is missing. Only the server's word makes a file a photo, so one that never
 * arrives, or turns out to be something else, opens the task again.
 */
export function reviewHandIn(tx: Transaction, { space, kind, id }: RowRef): void {
  const handIn = kind === HandIn.name ? tx.get(HandIn, space, id) : undefined;
  if (!handIn) return;
  const { taskId, awards, proof, needsProof, needsApproval } = handIn.data;
  if (needsProof && (proof?.type !== 'photo' || proof.state === 'failed'))
    return giveBack(tx, handIn, { note: '' });
  if (needsApproval || (needsProof && proof?.state !== 'ready')) return;
  tx.remove(HandIn, handIn);
  pay(tx, space, awards);
  // Its time until it is cleared away starts now.
  const todo = todoFor(tx, { groupId: homeOf(space), taskId });
  if (todo && todo.state !== 'open') saveTask(tx, todo, {});
}

function judge(
  tx: Transaction,
  { groupId, completionId }: OfCompletion,
  ifPaid: Refusal | undefined,
  verdict: (handIn: HandInRow) => void,
): Refusal | void {
  const handIn = tx.get(HandIn, mainSpace(groupId), completionId);
  if (!handIn) return tx.get(Completion, mainSpace(groupId), completionId) ? ifPaid : 'not_found';
  return mayApprove(tx, handIn, tx.actor) ? verdict(handIn) : 'not_allowed';
}

export const approveTask = defineCommand({
  name: 'approveTask',
  input: OfCompletion,
  ...inAnyTasks,
  run: (input, tx) =>
    judge(tx, input, undefined, (handIn) => {
      tx.update(HandIn, handIn, { needsApproval: false });
      reviewHandIn(tx, handIn);
    }),
});

export const sendTaskBack = defineCommand({
  name: 'sendTaskBack',
  input: OfCompletion.extend({ note: ReturnNote }),
  ...inAnyTasks,
  run: (input, tx) =>
    judge(tx, input, 'already_approved', (handIn) =>
      giveBack(tx, handIn, { by: tx.actor, note: input.note }),
    ),
});
