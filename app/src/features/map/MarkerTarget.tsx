import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, size } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import type { MapMarker } from './Drawing';

export function MarkerTarget({ marker: { label, onPress, children } }: { marker: MapMarker }): ReactNode {
  return onPress ? (
    <Touchable aria-label={label} onPress={onPress} style={styles.target}>
      {children}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={label} style={styles.picture}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: size.target,
    minHeight: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  picture: { pointerEvents: 'none' },
});
