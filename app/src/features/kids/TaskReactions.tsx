import { reactToTask } from '@friends/core/kids/reactions';
import { homeOf } from '@friends/core/sync/space';
import type { CompletionRow } from '@friends/core/tasks/rows';
import type { ReactNode } from 'react';
import { useSession } from '../../session/contexts';
import { useRun } from '../../session/useRun';
import { useDialog } from '../../ui/dialogs';
import { Text } from '../../ui/Text';
import { EmojiPicker } from '../chat/emoji/EmojiPicker';
import { QuickReactions } from '../chat/emoji/QuickReactions';
import { wordReactions } from './wording';

/** For a finished task's sheet. */
export function TaskReactions({
  completion,
  close,
}: {
  completion: CompletionRow;
  close: () => void;
}): ReactNode {
  const { id: completionId, space, data } = completion;
  const { view, personId: me } = useSession();
  const run = useRun();
  const show = useDialog();
  const chosen = data.reactions?.find(({ personId }) => personId === me)?.emoji;
  const given = wordReactions(view, completion, me);

  function react(picked: string): void {
    close();
    const emoji = picked === chosen ? null : picked;
    run(reactToTask, { groupId: homeOf(space), taskId: data.taskId, completionId, emoji });
  }

  const showAll = (): void =>
    show({ type: 'custom', title: 'React', render: () => <EmojiPicker chosen={chosen} onPick={react} /> });
  return (
    <>
      {given ? <Text>{given}</Text> : null}
      <QuickReactions chosen={chosen} onPick={react} onMore={showAll} />
    </>
  );
}
