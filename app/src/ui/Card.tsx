import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space, themedStyles } from './theme';

/** Draws a line between its children. `padded` is for content other than rows. */
export function Card({ children, padded }: { children: ReactNode; padded?: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {Children.toArray(children)
        .filter((child) => isValidElement(child))
        .map((child, index) => (
          <View key={child.key} style={[index > 0 && styles.divided, padded && styles.padded]}>
            {child}
          </View>
        ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.line,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  divided: { borderTopWidth: 1, borderColor: colors.line },
  padded: { padding: space.gutter },
}));
