import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, themedStyles } from './theme';

interface CardSliceProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's part of a card, for a virtualised list, which draws each row by itself. */
export function CardSlice({ isFirst, isLast, children }: CardSliceProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.slice, isFirst && styles.first, isLast && styles.last]}>{children}</View>;
}

const useStyles = themedStyles(({ colors }) => ({
  slice: { borderWidth: 1, borderBottomWidth: 0, borderColor: colors.line, backgroundColor: colors.surface },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomWidth: 1, borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));
