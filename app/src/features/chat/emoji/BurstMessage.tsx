import type { MessageRow } from '@friends/core/chat/rows';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../../ui/Text';
import { radius } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useReading } from '../reading/Reading';

/** What a burst leaves in the chat: a little cluster, which flies again on a tap. */
export function BurstMessage({
  message,
  onLongPress,
}: {
  message: MessageRow;
  onLongPress?: () => void;
}): ReactNode {
  const reading = useReading();
  const { text } = message.data;
  return (
    <Touchable
      aria-label={`Burst of ${text}`}
      onPress={() => reading.playBurst(message)}
      onLongPress={onLongPress}
      style={styles.cluster}
    >
      {(['low', 'large', 'high'] as const).map((place) => (
        <Text key={place} allowFontScaling={false} style={styles[place]}>
          {text}
        </Text>
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cluster: { flexDirection: 'row', borderRadius: radius.card },
  low: { alignSelf: 'flex-end', fontSize: 18, lineHeight: 26, transform: [{ rotate: '-15deg' }] },
  large: { fontSize: 48, lineHeight: 64 },
  high: { alignSelf: 'flex-start', fontSize: 24, lineHeight: 32, transform: [{ rotate: '15deg' }] },
});
