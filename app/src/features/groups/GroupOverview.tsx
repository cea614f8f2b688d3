import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useGo } from '../../navigation/useGo';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Section } from '../../ui/Section';
import { LatestActivity } from '../activity/LatestActivity';
import { ChatList } from '../chat/ChatList';
import { PinnedMessages } from '../chat/PinnedMessages';
import { useChats } from '../chat/useChats';
import { ComingUp } from '../events/ComingUp';
import { JoinRequests } from '../invites/JoinRequests';
import { PURPOSES } from './emblems';
import { PeopleGrid } from './PeopleGrid';
import { type OfGroup, useMembers } from './useGroups';

export function GroupOverview({ group }: OfGroup): ReactNode {
  const go = useGo();
  const groupId = group.id;
  const members = useMembers(groupId);
  const chats = useChats(groupId);
  const isAlone = members.length === 1;
  return (
    <>
      <JoinRequests group={group} />
      <PinnedMessages groupId={groupId} />
      {isAlone && (
        <Card>
          <EmptyState
            emblems={[{ icon: UserPlus, hue: PURPOSES[group.data.purpose].hue }]}
            title="It’s just you so far"
            body="Send a link. It opens in a browser, with nothing to install."
          >
            <Button label="Get an invite link" onPress={() => go.to('Invite', { groupId })} />
          </EmptyState>
        </Card>
      )}
      {chats.length > 0 && (
        <Section title="Chat">
          <ChatList chats={chats} />
        </Section>
      )}
      <ComingUp groupId={groupId} />
      {!isAlone && (
        <Section title="People">
          <PeopleGrid label="People" people={members} />
        </Section>
      )}
      <LatestActivity group={group} />
    </>
  );
}
