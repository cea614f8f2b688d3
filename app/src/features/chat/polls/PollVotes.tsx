import { mayModerate } from '@friends/core/chat/access';
import { closePoll, votersOf } from '@friends/core/chat/polls';
import type { MessageRow } from '@friends/core/chat/rows';
import { homeOf } from '@friends/core/sync/space';
import type { ReactNode } from 'react';
import { useSession } from '../../../session/contexts';
import { useRun } from '../../../session/useRun';
import { Button } from '../../../ui/Button';
import { Text } from '../../../ui/Text';
import { afterClosing, type OpenPerson } from '../../friends/useOpenPerson';
import { PeopleList } from '../PeopleList';
import { useMayWrite } from '../useChats';
import { useCurrent } from '../useCurrent';

interface PollVotesProps {
  of: MessageRow;
  openPerson: OpenPerson;
  close: () => void;
}

/** Who chose what, and for the poll's author and the admins a way to close it. */
export function PollVotes({ of, openPerson, close }: PollVotesProps): ReactNode {
  const { view, personId } = useSession();
  const run = useRun();
  const message = useCurrent(of);
  const groupId = homeOf(message.space);
  const mayWrite = useMayWrite(groupId);
  const { poll } = message.data;
  if (!poll) return <Text color="muted">This poll was deleted.</Text>;
  const voters = votersOf(poll);

  function setClosed(isClosed: boolean): void {
    close();
    run(closePoll, { groupId, messageId: message.id, isClosed });
  }

  return (
    <>
      {poll.votes.length === 0 && <Text color="muted">Nobody has voted.</Text>}
      {poll.options.map((option, choice) => (
        <PeopleList
          key={option}
          title={option}
          groupId={groupId}
          people={voters[choice] ?? []}
          onOpen={afterClosing(close, openPerson)}
        />
      ))}
      {mayWrite && mayModerate(view, message, personId) && (
        <Button
          variant="secondary"
          label={poll.isClosed ? 'Reopen poll' : 'Close poll'}
          onPress={() => setClosed(!poll.isClosed)}
        />
      )}
    </>
  );
}
