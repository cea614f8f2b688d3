import { markMatches } from '@friends/core/search/mark';
import type { Query } from '@friends/core/search/match';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../ui/Text';
import { radius, size, space, themedStyles } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

interface ResultRowProps {
  leading: ReactNode;
  children: ReactNode;
  onPress: () => void;
}

export function ResultRow({ leading, children, onPress }: ResultRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {leading}
      <View style={styles.words}>{children}</View>
    </Touchable>
  );
}

interface MarkedProps {
  query: Query;
  text: string;
  variant: 'row' | 'body' | 'detail';
}

/** Text with what was searched for marked, by weight as well as by colour. */
export const Marked = memo(function Marked({ query, text, variant }: MarkedProps): ReactNode {
  const styles = useStyles();
  return (
    <Text variant={variant} color={variant === 'detail' ? 'muted' : 'text'} numberOfLines={3}>
      {markMatches(query, text).map((stretch) =>
        stretch.isMatch ? (
          <Text key={stretch.index} variant={variant} weight="bold" color="accentText" style={styles.match}>
            {stretch.text}
          </Text>
        ) : (
          stretch.text
        ),
      )}
    </Text>
  );
});

const useStyles = themedStyles(({ colors }) => ({
  row: {
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: 10,
    borderRadius: radius.card,
  },
  words: { flex: 1, alignSelf: 'center' },
  match: { backgroundColor: colors.softAccent },
}));
