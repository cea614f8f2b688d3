import { type Badge, bestBadge } from '@friends/core/kids/badges';
import type { Person } from '@friends/core/people/person';
import { wordPoints } from '@friends/core/tasks/words';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import type { ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useSession } from '../../../session/contexts';
import { useLive } from '../../../session/useLive';
import { Confetti } from '../../../ui/Confetti';
import { Screen } from '../../../ui/Screen';
import { Heading, Text } from '../../../ui/Text';
import { hueOf, radius, space, useTheme } from '../../../ui/theme';
import { useTimeline } from '../../../ui/useTimeline';
import { Medal } from '../Medal';
import type { OfScore } from '../useScores';
import { BigButton } from './BigButton';

/** The child's best badge until they have seen it on this device, so that one earned meanwhile isn't missed. */
export function useNewBadge({ groupId, score }: OfScore): [Badge | undefined, markSeen: () => void] {
  const { local } = useSession();
  const name = `badgeSeen/${groupId}/${score.person.id}`;
  const seen = useLive(() => Number(local.get(name) ?? 0), [local, name]);
  const best = bestBadge(score.earned);
  return [best && best.points > seen ? best : undefined, () => void local.set(name, String(score.earned))];
}

interface CelebrationProps {
  child: Person;
  badge: Badge;
  onDone: () => void;
}

export function Celebration({ child, badge, onDone }: CelebrationProps): ReactNode {
  const { fill, ink } = useTheme().tint(hueOf(child.id));
  const { at } = useTimeline(true);
  const news = `New badge:\n${badge.name}!`;
  const popping = [
    { scale: at([0, 0.32, 0.45], [0.2, 1.2, 1]) },
    { rotate: at([0, 0.32, 0.45], ['-40deg', '10deg', '0deg']) },
  ];
  return (
    <Screen footer={<BigButton label="Hooray!" icon={PartyPopper} onPress={onDone} />}>
      <View role="alert" style={[styles.stage, { backgroundColor: fill }]}>
        <View style={styles.podium}>
          <Confetti at={at} />
          <Animated.View style={{ transform: popping }}>
            <Medal badge={badge} size={160} />
          </Animated.View>
        </View>
        <Heading level={1} centered style={{ color: ink }}>
          {news}
        </Heading>
        <Text variant="section" centered style={{ color: ink }}>
          {`Well done, ${child.name}!\nYou reached ${wordPoints(badge.points)}.`}
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stage: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.lg,
    padding: space.lg,
    overflow: 'hidden',
    borderRadius: radius.sheet,
  },
  podium: { alignItems: 'center', paddingTop: 72 },
});
