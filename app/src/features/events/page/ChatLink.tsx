import { startEventChat } from '@friends/core/events/eventChat';
import type { PlanRef } from '@friends/core/events/views';
import type { ReactNode } from 'react';
import { useGo } from '../../../navigation/useGo';
import { useLive } from '../../../session/useLive';
import { useRun } from '../../../session/useRun';
import { Badge } from '../../../ui/Badge';
import { Chevron, Row } from '../../../ui/Row';
import { Tile } from '../../../ui/Tile';
import { summaryOf } from '../../chat/useChats';
import { wordMessage } from '../../chat/wording';
import { TOOLS } from '../../groups/emblems';

/** The way to an event's chat. */
export function ChatLink({ groupId, eventId }: PlanRef): ReactNode {
  const go = useGo();
  const run = useRun();
  const chat = { groupId, chatId: eventId };
  const summary = useLive((session) => summaryOf(session, chat), [eventId, groupId]);
  const latest = useLive((session) => summary?.latest && wordMessage(session, summary.latest), [summary]);
  return (
    <Row
      title="Chat"
      detail={latest ?? 'Talk about this event'}
      maxLines={1}
      leading={<Tile emblem={TOOLS.chat} />}
      trailing={summary?.unread ? <Badge count={summary.unread} of="unread" /> : <Chevron />}
      onPress={() => (summary ?? run(startEventChat, { groupId, eventId })) && go.to('Chat', chat)}
    />
  );
}
