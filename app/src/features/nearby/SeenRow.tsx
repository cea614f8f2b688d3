import type { SeenFriend } from '@friends/core/nearby/views';
import type { ReactNode } from 'react';
import { useDevice } from '../../session/contexts';
import { useDates } from '../../session/useDates';
import { Avatar } from '../../ui/Avatar';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { wordDistance } from '../../wording/distances';
import { wordWhereabouts } from './wording';

export function SeenRow({ friend, onPress }: { friend: SeenFriend; onPress: () => void }): ReactNode {
  const { region } = useDevice().locale;
  const { now } = useDates();
  return (
    <Row
      title={friend.person.name}
      detail={wordWhereabouts(friend, now)}
      maxLines={2}
      leading={<Avatar person={friend.person} />}
      trailing={
        friend.metres !== undefined && (
          <Text variant="detail" color="muted">
            {wordDistance(friend.metres, region)}
          </Text>
        )
      }
      onPress={onPress}
    />
  );
}
