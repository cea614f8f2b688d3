import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../ui/Text';
import { radius, size, space, themedStyles } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import type { MapMarker } from './Drawing';

export function MarkerTarget({
  marker: { label, onPress, children, caption },
}: {
  marker: MapMarker;
}): ReactNode {
  const styles = useStyles();
  const pin = onPress ? (
    <Touchable aria-label={label} onPress={onPress} style={styles.target}>
      {children}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={label} style={styles.picture}>
      {children}
    </View>
  );
  if (!caption) return pin;
  return (
    <View style={styles.captioned}>
      {pin}
      <Text aria-hidden variant="tab" color="muted" numberOfLines={1} style={styles.caption}>
        {caption}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  target: {
    minWidth: size.target,
    minHeight: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  picture: { pointerEvents: 'none' },
  captioned: { alignItems: 'center' },
  caption: {
    marginTop: -space.sm,
    paddingHorizontal: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
}));
