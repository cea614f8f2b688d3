import type { Person } from '@friends/core/people/person';
import type { ReactNode } from 'react';
import { Animated, View } from 'react-native';
import { Avatar } from '../../../ui/Avatar';
import { Confetti } from '../../../ui/Confetti';
import { Text } from '../../../ui/Text';
import { radius, space, themedStyles } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useTimeline } from '../../../ui/useTimeline';
import { TOOLS } from '../../groups/emblems';
import { GiftBox } from './GiftBox';

interface PresentProps {
  /** On the wrapping. */
  label: string;
  hint: string;
  /** Above the name, such as "You give to". */
  lead: string;
  /** Undefined while it is wrapped, so that no screen reader or search of the page finds the name. */
  recipient: Person | undefined;
  /** Unwraps it, or wraps it up again. */
  onPress: () => void;
  /** Shown below it once the name is out, and not before, since it names them too. */
  children: ReactNode;
}

export function Present({ label, hint, lead, recipient, onPress, children }: PresentProps): ReactNode {
  const styles = useStyles();
  const { at, isPlaying } = useTimeline(recipient !== undefined);
  const rising = {
    opacity: at([0.42, 0.6], [0, 1]),
    transform: [
      { translateY: at([0.42, 0.72, 0.9], [40, -6, 0]) },
      { scale: at([0.42, 0.72, 0.9], [0.4, 1.06, 1]) },
    ],
  };
  return (
    <>
      {/* The second tap of a double one would wrap it up unseen. */}
      <Touchable aria-live="polite" onPress={() => isPlaying || onPress()} style={styles.stage}>
        {(!recipient || isPlaying) && (
          <View aria-hidden={isPlaying} style={[styles.layer, isPlaying && styles.leaving]}>
            <GiftBox at={at} />
            <Animated.View style={[styles.caption, { opacity: at([0, 0.15], [1, 0]) }]}>
              <Text variant="section" centered style={styles.ink}>
                {label}
              </Text>
              <Text variant="detail" centered style={styles.ink}>
                {hint}
              </Text>
            </Animated.View>
          </View>
        )}
        {recipient && (
          <>
            <Confetti at={at} />
            <Animated.View style={[styles.layer, rising]}>
              <View style={styles.picture}>
                <Avatar person={recipient} size={88} />
              </View>
              <Text centered style={[styles.caption, styles.ink]}>
                {lead}
              </Text>
              <Text variant="title" centered style={[styles.name, styles.ink]}>
                {recipient.name}
              </Text>
              <Text variant="detail" centered style={[styles.caption, styles.ink]}>
                Tap to wrap it up again
              </Text>
            </Animated.View>
          </>
        )}
      </Touchable>
      {recipient && !isPlaying && children}
    </>
  );
}

const useStyles = themedStyles(({ colors, tint }) => ({
  stage: {
    minHeight: 264,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.sheet,
    backgroundColor: tint(TOOLS.draws.hue).fill,
  },
  layer: { alignItems: 'center', justifyContent: 'center', padding: space.gutter },
  leaving: { position: 'absolute', inset: 0 },
  picture: { borderWidth: 4, borderColor: colors.surface, borderRadius: radius.pill },
  caption: { alignSelf: 'stretch', marginTop: space.md },
  name: { alignSelf: 'stretch' },
  ink: { color: tint(TOOLS.draws.hue).ink },
}));
