import { type ReactNode, useState } from 'react';
import { useGo } from '../../navigation/useGo';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { Tile } from '../../ui/Tile';
import { useGroupsWith } from '../groups/useGroups';
import { PIN_EMBLEM, usePins } from './usePins';

const SHOWN_AT_FIRST = 3;

/** The pins of all a group's chats. Nothing without any, or while chat is switched off. */
export function PinnedMessages({ groupId }: { groupId: string }): ReactNode {
  const go = useGo();
  const pins = usePins(groupId);
  const hasChat = useGroupsWith('chat', groupId).length > 0;
  const [limit, setLimit] = useState(SHOWN_AT_FIRST);
  if (!hasChat || pins.length === 0) return null;
  return (
    <Card>
      {pins.slice(0, limit).map(({ messageId, chatId, sort, gist, byline }) => (
        <Row
          key={messageId}
          title={gist}
          detail={byline}
          maxLines={2}
          leading={<Tile emblem={PIN_EMBLEM} />}
          onPress={() => go.to('Chat', { groupId, chatId, at: String(sort) })}
        />
      ))}
      {pins.length > limit && (
        <Button variant="plain" label={`Show all ${pins.length} pins`} onPress={() => setLimit(Infinity)} />
      )}
    </Card>
  );
}
