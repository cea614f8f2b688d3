import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { space, useTheme } from '../../ui/theme';

interface ScanStatusProps {
  title: string;
  detail: string;
  isBusy?: boolean;
  /** Chips. */
  children?: ReactNode;
}

export function ScanStatus({ title, detail, isBusy, children }: ScanStatusProps): ReactNode {
  const { colors } = useTheme();
  return (
    <>
      <View style={styles.line}>
        <Text variant="row">{title}</Text>
        {isBusy && <ActivityIndicator aria-hidden color={colors.muted} />}
      </View>
      <Text variant="detail" color="muted">
        {detail}
      </Text>
      <View style={styles.line}>{children}</View>
    </>
  );
}

export function StillReading(): ReactNode {
  return <ScanStatus title="Reading the receipt…" detail="You can go on meanwhile." isBusy />;
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
});
