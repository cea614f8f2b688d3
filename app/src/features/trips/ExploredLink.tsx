import { type Explored, exploredOn } from '@friends/core/trips/explored';
import type { TripRow } from '@friends/core/trips/rows';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useGo } from '../../navigation/useGo';
import { useDates } from '../../session/useDates';
import { Chevron } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { radius, space } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { wordExplored } from './wording';
import { WorldMap } from './WorldMap';

export function useExplored(trips: readonly TripRow[]): Explored {
  const { today } = useDates();
  return useMemo(() => exploredOn(trips, today), [trips, today]);
}

export function ExploredLink({ personId, explored }: { personId: string; explored: Explored }): ReactNode {
  const go = useGo();
  return (
    <Touchable onPress={() => go.to('Explored', { personId })} style={styles.link}>
      <WorldMap {...explored} />
      <View style={styles.caption}>
        <Text variant="row" style={styles.words}>{`${wordExplored(explored)} explored`}</Text>
        <Chevron />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { gap: space.sm, padding: space.md, borderRadius: radius.card },
  caption: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1 },
});
