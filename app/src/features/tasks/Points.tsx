import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../ui/Text';
import { radius, space, themedStyles } from '../../ui/theme';
import { counted } from '../../wording/counts';

/** Nothing at zero. */
export function Points({ points }: { points: number }): ReactNode {
  const styles = useStyles();
  if (points === 0) return null;
  return (
    <View role="img" aria-label={counted(points, 'point')} style={styles.pill}>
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
