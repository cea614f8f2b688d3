import { SECOND } from '@friends/core/time/durations';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { radius, size, space, themedStyles } from './theme';
import { Touchable } from './Touchable';

export const toastDuration = (undo: (() => void) | undefined): number => (undo ? 8 : 4) * SECOND;

interface ToastCardProps {
  message: string;
  undo: (() => void) | undefined;
  dismiss: () => void;
}

export function ToastCard({ message, undo, dismiss }: ToastCardProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.toast}>
      <Text color="background" style={styles.message}>
        {message}
      </Text>
      {undo && (
        <Touchable
          style={styles.undo}
          onPress={() => {
            dismiss();
            undo();
          }}
        >
          <Text weight="bold" color="background">
            Undo
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  toast: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: space.gutter,
    borderRadius: radius.card,
    backgroundColor: colors.text,
  },
  message: { flex: 1, paddingHorizontal: space.gutter, paddingVertical: space.md },
  undo: { minHeight: size.button, justifyContent: 'center', paddingHorizontal: space.gutter },
}));
