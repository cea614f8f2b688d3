import { itemCount } from '@friends/core/albums/views';
import { startEventChat } from '@friends/core/events/eventChat';
import type { ReactNode } from 'react';
import { useGo } from '../../../navigation/useGo';
import { useLive } from '../../../session/useLive';
import { useRun } from '../../../session/useRun';
import { Badge } from '../../../ui/Badge';
import { Card } from '../../../ui/Card';
import { Chevron, Row } from '../../../ui/Row';
import { Tile } from '../../../ui/Tile';
import { countedItems } from '../../albums/wording';
import { summaryOf } from '../../chat/useChats';
import { wordMessage } from '../../chat/wording';
import { TOOLS } from '../../groups/emblems';
import { type OfGroup, useTools } from '../../groups/useGroups';

/** The way to what belongs to an event, as far as its group has those tools. */
export function EventLinks({ group, eventId }: OfGroup & { eventId: string }): ReactNode {
  const tools = useTools(group);
  const rows = [
    tools.includes('chat') && <ChatRow key="chat" groupId={group.id} eventId={eventId} />,
    tools.includes('photos') && <AlbumRow key="album" groupId={group.id} eventId={eventId} />,
  ].filter(Boolean);
  return rows.length > 0 && <Card>{rows}</Card>;
}

interface LinkProps {
  groupId: string;
  eventId: string;
}

function ChatRow({ groupId, eventId }: LinkProps): ReactNode {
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

function AlbumRow({ groupId, eventId }: LinkProps): ReactNode {
  const go = useGo();
  const album = { groupId, albumId: eventId };
  const count = useLive(({ view }) => itemCount(view, album), [eventId, groupId]);
  return (
    <Row
      title="Album"
      detail={count > 0 ? countedItems(count) : 'No photos yet'}
      leading={<Tile emblem={TOOLS.photos} />}
      trailing={<Chevron />}
      onPress={() => go.to('Album', album)}
    />
  );
}
