import { wordPoints } from '@friends/core/tasks/words';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../ui/Text';
import { radius, space, themedStyles } from '../../ui/theme';

/** Nothing at zero. */
export function Points({ points }: { points: number }): ReactNode {
  const styles = useStyles();
  if (points === 0) return null;
  return (
    <View role="img" aria-label={wordPoints(points)} style={styles.pill}>
      <Text variant="detail" weight="bold" color="accentText">{`+${points}`}</Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  pill: {
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.softAccent,
  },
}));
