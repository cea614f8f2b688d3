import { groupOf } from '@friends/core/groups/rows';
import { mainSpace } from '@friends/core/sync/space';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import type { ReactNode } from 'react';
import { useLive } from '../../session/useLive';
import { useGroupsWith } from '../groups/useGroups';
import { CardNote } from './CardFrame';
import type { CardProps, CardType } from './CardType';
import { CARD_TYPES } from './cardTypes';

type LiveCardProps = Omit<CardProps, 'group'> & { groupId: string };

/** A message's card: the row as it is now, whatever it was when the message was sent. */
export function LiveCard(props: LiveCardProps): ReactNode {
  const type = CARD_TYPES.find(({ kind }) => kind.name === props.card.kind);
  if (!type) return <CardNote icon={CircleArrowUp} text="Update the app to see this" />;
  return <KnownCard {...props} type={type} />;
}

function KnownCard({ groupId, type, card, onLongPress }: LiveCardProps & { type: CardType }): ReactNode {
  const { Card, kind, icon, tool, words } = type;
  const [group] = useGroupsWith(tool, groupId);
  const row = useLive(({ view }) => view.get(kind, mainSpace(groupId), card.id), [card.id, groupId, kind]);
  const isMember = useLive(({ view }) => groupOf(view, groupId)?.data.deleted === null, [groupId]);
  if (!isMember) return <CardNote icon={icon} text={`${words.name} from a group that you aren’t in`} />;
  if (!row) return <CardNote icon={icon} text={words.gone} />;
  if (!group) return <CardNote icon={icon} text={`${words.name} hidden: its tool is switched off`} />;
  return <Card group={group} card={card} onLongPress={onLongPress} />;
}
