import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { radius, space, themedStyles } from '../../ui/theme';

/** Something that stands in a draw's way, and what to do about it. */
export function Notice({ title, body }: { title: string; body: string }): ReactNode {
  const styles = useStyles();
  return (
    <View role="status" style={styles.notice}>
      <Icon glyph={CircleAlert} hue="amber" />
      <View style={styles.words}>
        <Text variant="row">{title}</Text>
        <Text>{body}</Text>
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ tint }) => ({
  notice: {
    flexDirection: 'row',
    gap: space.md,
    padding: space.gutter,
    borderRadius: radius.card,
    backgroundColor: tint('amber').fill,
  },
  words: { flex: 1, gap: 2 },
}));
