import { BADGES } from '@friends/core/kids/badges';
import { wordPoints } from '@friends/core/tasks/words';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/Card';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { Medal } from './Medal';
import { wordNextBadge } from './wording';

export function BadgeShelf({ earned }: { earned: number }): ReactNode {
  return (
    <Card padded>
      <View style={styles.shelf}>
        <View style={styles.badges}>
          {BADGES.map((badge) => (
            <View key={badge.points} style={styles.badge}>
              <Medal badge={badge} size={60} isAhead={earned < badge.points} />
              <Text weight="semibold" centered style={styles.name}>
                {badge.name}
              </Text>
              <Text variant="detail" color="muted" centered>
                {wordPoints(badge.points)}
              </Text>
              <View style={styles.progress}>
                <ProgressBar value={earned} of={badge.points} height={8} />
              </View>
            </View>
          ))}
        </View>
        <Text color="muted" centered>{`${earned} earned in all · ${wordNextBadge(earned)}`}</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  shelf: { gap: space.md },
  badges: { flexDirection: 'row', gap: space.md },
  badge: { flex: 1, alignItems: 'center' },
  name: { marginTop: space.sm },
  progress: { alignSelf: 'stretch', marginTop: 'auto', paddingTop: space.sm },
});
