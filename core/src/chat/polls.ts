import { z } from 'zod';
import type { PersonId } from '../ids';
import { defineCommand } from '../sync/command';
import { inChats, mayModerate, messageFor, OfMessage } from './access';
import { MAX_POLL_OPTIONS, Message, type Poll } from './rows';

/** Replaces the actor's vote. No choices takes it back. */
export const vote = defineCommand({
  name: 'vote',
  input: OfMessage.extend({ choices: z.array(z.int().nonnegative()).max(MAX_POLL_OPTIONS) }),
  ...inChats,
  run(input, tx) {
    const message = messageFor(tx, input);
    const poll = message?.data.poll;
    if (!poll) return 'not_found';
    if (poll.isClosed) return 'poll_closed';
    const choices = [...new Set(input.choices)];
    if (choices.some((choice) => choice >= poll.options.length)) return 'invalid';
    if (choices.length > 1 && !poll.allowsMany) return 'invalid';
    const votes = poll.votes.filter(({ personId }) => personId !== tx.actor);
    if (choices.length > 0) votes.push({ personId: tx.actor, choices });
    tx.update(Message, message, { poll: { ...poll, votes } });
  },
});

export const closePoll = defineCommand({
  name: 'closePoll',
  input: OfMessage.extend({ isClosed: z.boolean() }),
  ...inChats,
  run(input, tx) {
    const message = messageFor(tx, input);
    if (!message?.data.poll) return 'not_found';
    if (!mayModerate(tx, message, tx.actor)) return 'not_allowed';
    tx.update(Message, message, { poll: { ...message.data.poll, isClosed: input.isClosed } });
  },
});

/** Who chose each option, in the order of the options. */
export function votersOf({ options, votes }: Poll): PersonId[][] {
  return options.map((_, option) =>
    votes.filter(({ choices }) => choices.includes(option)).map(({ personId }) => personId),
  );
}
