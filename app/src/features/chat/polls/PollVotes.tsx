import { mayModerate } from '@friends/core/chat/access';
import { closePoll, votersOf } from '@friends/core/chat/polls';
import type { MessageRow } from '@friends/core/chat/rows';
import { homeOf } from '@friends/core/sync/space';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactNode } from 'react';
import { useSession } from '../../../session/contexts';
import { useRun } from '../../../session/useRun';
import { Card } from '../../../ui/Card';
import { Icon } from '../../../ui/Icon';
import { Row } from '../../../ui/Row';
import { Text } from '../../../ui/Text';
import { showToast } from '../../../ui/toast';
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
  const { isClosed } = poll;
  const setClosed = (value: boolean): boolean =>
    run(closePoll, { groupId, messageId: message.id, isClosed: value });

  function toggle(): void {
    close();
    if (setClosed(!isClosed) && !isClosed) showToast('Voting has ended', () => setClosed(false));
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
        <Card>
          <Row
            title={isClosed ? 'Reopen voting' : 'End voting'}
            detail={isClosed ? 'Everyone can vote again' : 'Nobody can vote after this'}
            leading={<Icon glyph={isClosed ? LockOpen : Lock} />}
            onPress={toggle}
          />
        </Card>
      )}
    </>
  );
}
