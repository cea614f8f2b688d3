import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { radius, size, space, themedStyles } from '../../ui/theme';

/** A card, which on a phone runs from edge to edge, so that seven days are each wide enough for a thumb. */
export function GridFrame({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const isNarrow = useWindowDimensions().width <= size.column;
  return <View style={[styles.frame, isNarrow ? styles.edgeToEdge : styles.card]}>{children}</View>;
}

const useStyles = themedStyles(({ colors }) => ({
  frame: { borderColor: colors.line, backgroundColor: colors.surface, overflow: 'hidden' },
  edgeToEdge: { marginHorizontal: -space.gutter, borderTopWidth: 1, borderBottomWidth: 1 },
  card: { borderWidth: 1, borderRadius: radius.card },
}));
