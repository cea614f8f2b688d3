import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from './theme';

/** Chips side by side. They wrap, unless they are in a strip that scrolls. */
export function ChipRow({
  isInStrip,
  ...view
}: Omit<ViewProps, 'style'> & { isInStrip?: boolean }): ReactNode {
  return <View {...view} style={isInStrip ? styles.inStrip : styles.wrapping} />;
}

const styles = StyleSheet.create({
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  inStrip: { flexDirection: 'row', gap: 6 },
});
