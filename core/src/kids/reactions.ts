import { presentAmong, speakersFor } from '../groups/rows';
import { defineCommand } from '../sync/command';
import { mainSpace } from '../sync/space';
import { inAnyTasks } from '../tasks/access';
import { OfCompletion } from '../tasks/completing';
import { Completion } from '../tasks/rows';
import { Emoji } from '../text';

/** Replaces the actor's reaction. Null takes it back. */
export const reactToTask = defineCommand({
  name: 'reactToTask',
  input: OfCompletion.extend({ emoji: Emoji.nullable() }),
  ...inAnyTasks,
  run({ groupId, completionId, emoji }, tx) {
    const completion = tx.get(Completion, mainSpace(groupId), completionId);
    if (!completion || completion.data.isSkipped) return 'not_found';
    const { doerId, helperIds, reactions = [] } = completion.data;
    const others = reactions.filter(({ personId }) => personId !== tx.actor);
    tx.update(Completion, completion, {
      reactions: emoji ? [...others, { personId: tx.actor, emoji }] : others,
    });
    const to = speakersFor(tx, groupId, presentAmong(tx, groupId, [doerId, ...helperIds]));
    if (emoji) tx.tell('taskReaction', Completion, completion.space, completionId, to);
  },
});
