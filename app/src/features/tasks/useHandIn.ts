import { wordPerson } from '@friends/core/groups/views';
import { homeOf } from '@friends/core/sync/space';
import { mayApprove } from '@friends/core/tasks/access';
import { approveTask, sendTaskBack } from '@friends/core/tasks/approval';
import { type HandInRow, ReturnNote } from '@friends/core/tasks/rows';
import { capitalised, joined } from '@friends/core/words';
import { useLive } from '../../session/useLive';
import { useRun, useSave } from '../../session/useRun';
import { useDialog } from '../../ui/dialogs';
import { showToast } from '../../ui/toast';

interface ShownHandIn {
  /** Such as "Mila sent a photo". */
  words: string;
  /** Absent unless it waits for me. */
  approve?: () => void;
  /** Absent unless I judge it. A photo that doesn't come is a reason too. */
  sendBack?: () => void;
}

export function useHandIn(handIn: HandInRow): ShownHandIn {
  const { taskId, title, doerId, proof, needsApproval } = handIn.data;
  const groupId = homeOf(handIn.space);
  const run = useRun();
  const save = useSave();
  const show = useDialog();
  const doer = useLive(
    ({ view, personId }) => wordPerson(view, groupId, doerId, personId),
    [doerId, groupId],
  );
  const isJudge = useLive(({ view, personId }) => mayApprove(view, handIn, personId), [handIn]);
  const ref = { groupId, taskId, completionId: handIn.id };

  function approve(): void {
    if (run(approveTask, ref)) showToast('Approved');
  }

  function sendBack(): void {
    show({
      type: 'prompt',
      title: `Send “${title}” back?`,
      label: 'What is still to do?',
      input: { placeholder: 'Optional' },
      schema: ReturnNote,
      submitLabel: 'Send back',
      onSubmit: (note) => save(sendTaskBack, { ...ref, note }),
    });
  }

  const wait =
    proof && !proof.state ? 'still on its way' : needsApproval && !isJudge && 'waiting for approval';
  return {
    words: joined([capitalised(`${doer} ${proof ? 'sent a photo' : 'did it'}`), wait]),
    approve: isJudge && needsApproval ? approve : undefined,
    sendBack: isJudge ? sendBack : undefined,
  };
}
