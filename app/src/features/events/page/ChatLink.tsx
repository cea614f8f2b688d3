import { startEventChat } from '@friends/core/events/eventChat';
import type { ReactNode } from 'react';
import { useGo } from '../../../navigation/useGo';
import { useLive } from '../../../session/useLive';
import { useRun } from '../../../session/useRun';
import { Badge } from '../../../ui/Badge';
import { Card } from '../../../ui/Card';
import { Chevron, Row } from '../../../ui/Row';
import { Tile } from '../../../ui/Tile';
import { summaryOf } from '../../chat/useChats';
import { wordMessage } from '../../chat/wording';
import { TOOLS } from '../../groups/emblems';
import { type OfGroup, useTools } from '../../groups/useGroups';

/** The way to an event's chat, if its group has that tool. */
export function ChatLink({ group, eventId }: OfGroup & { eventId: string }): ReactNode {
  const groupId = group.id;
  const tools = useTools(group);
  const go = useGo();
  const run = useRun();
  const chat = { groupId, chatId: eventId };
  const summary = useLive((session) => summaryOf(session, chat), [eventId, groupId]);
  const latest = useLive((session) => summary?.latest && wordMessage(session, summary.latest), [summary]);
  if (!tools.includes('chat')) return null;
  return (
    <Card>
      <Row
        title="Chat"
        detail={latest ?? 'Talk about this event'}
        maxLines={1}
        leading={<Tile emblem={TOOLS.chat} />}
        trailing={summary?.unread ? <Badge count={summary.unread} of="unread" /> : <Chevron />}
        onPress={() => (summary ?? run(startEventChat, { groupId, eventId })) && go.to('Chat', chat)}
      />
    </Card>
  );
}
