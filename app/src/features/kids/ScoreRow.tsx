import { BADGES, nextBadge } from '@friends/core/kids/badges';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useGo } from '../../navigation/useGo';
import { useSession } from '../../session/contexts';
import { Avatar } from '../../ui/Avatar';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { radius, space } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { Medal } from './Medal';
import type { OfScore } from './useScores';
import { wordNextBadge } from './wording';

export function ScoreRow({ groupId, score, hasRewards }: OfScore & { hasRewards: boolean }): ReactNode {
  const { person, earned, spent, left } = score;
  const go = useGo();
  const { personId: me } = useSession();
  return (
    <Touchable onPress={() => go.to('Score', { groupId, personId: person.id })} style={styles.row}>
      <Avatar person={person} />
      <View style={styles.body}>
        <View style={styles.line}>
          <Text variant="row" numberOfLines={1} style={styles.name}>
            {person.id === me ? 'You' : person.name}
          </Text>
          {BADGES.map(
            (badge) => badge.points <= earned && <Medal key={badge.points} badge={badge} size={22} />,
          )}
          <Text variant="row" style={styles.earned}>{`${earned} earned`}</Text>
        </View>
        <ProgressBar value={earned} of={nextBadge(earned)?.points ?? earned} />
        <View style={styles.details}>
          <Text variant="detail" color="muted">
            {wordNextBadge(earned)}
          </Text>
          {hasRewards && spent > 0 && (
            <Text variant="detail" color="muted">{`${spent} spent · ${left} left`}</Text>
          )}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.card,
  },
  body: { flex: 1, gap: 6 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  name: { flexShrink: 1, marginEnd: space.xs },
  earned: { marginStart: 'auto', flexShrink: 0 },
  details: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.sm },
});
