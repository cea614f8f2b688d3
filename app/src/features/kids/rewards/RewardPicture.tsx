import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../../ui/Text';
import { size as sizes, themedStyles } from '../../../ui/theme';
import { TOOLS } from '../../groups/emblems';

export function RewardPicture({ emoji, size = sizes.tile }: { emoji: string; size?: number }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.tile, { width: size, borderRadius: size * 0.3 }]}>
      <Text allowFontScaling={false} centered style={{ fontSize: size * 0.55, lineHeight: size }}>
        {emoji}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ tint }) => ({ tile: { backgroundColor: tint(TOOLS.kids.hue).fill } }));
