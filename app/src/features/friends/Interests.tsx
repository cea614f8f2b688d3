import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { type Hue, radius, space, useTheme } from '../../ui/theme';

/** Nothing without any. */
export function Interests({ interests, hue }: { interests: readonly string[]; hue: Hue }): ReactNode {
  const { fill, ink } = useTheme().tint(hue);
  if (interests.length === 0) return null;
  return (
    <View role="list" aria-label="Interested in" style={styles.tags}>
      {[...new Set(interests)].map((interest) => (
        <View key={interest} role="listitem" style={[styles.tag, { backgroundColor: fill }]}>
          <Text variant="detail" weight="semibold" style={{ color: ink }}>
            {interest}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tag: { maxWidth: '100%', paddingHorizontal: 10, paddingVertical: space.xs, borderRadius: radius.tile },
});
