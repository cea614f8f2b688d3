import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../ui/Chip';
import { Link } from '../../ui/Link';
import { Text } from '../../ui/Text';
import { radius, space, useTheme } from '../../ui/theme';
import { textParts } from '../chat/messages/textParts';
import { TOOLS } from '../groups/emblems';

const FOLDED_LINES = 4;
/** As many lines as a small phone would show. */
const LONG = /^(?:.{0,39}\n|.{40}){7}/;

/** A note as it was written. `mayFold` cuts a long one short, to keep what is under it in sight. */
export function Paper({ text, mayFold }: { text: string; mayFold: boolean }): ReactNode {
  const { fill } = useTheme().tint(TOOLS.notes.hue);
  const [isUnfolded, setIsUnfolded] = useState(false);
  const isFolded = mayFold && !isUnfolded && LONG.test(text);
  return (
    <View style={[styles.paper, { backgroundColor: fill }]}>
      <Text variant="message" selectable numberOfLines={isFolded ? FOLDED_LINES : undefined}>
        {textParts(text).map(({ text: words, href }, index) =>
          href ? (
            <Link key={index} href={href}>
              {words}
            </Link>
          ) : (
            words
          ),
        )}
      </Text>
      {isFolded && (
        <View style={styles.unfold}>
          <Chip label="Show all" onPress={() => setIsUnfolded(true)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { padding: space.gutter, borderRadius: radius.card },
  unfold: { alignItems: 'flex-start', marginBottom: -space.sm },
});
