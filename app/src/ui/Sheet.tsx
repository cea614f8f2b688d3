import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { KeyboardSpace } from './KeyboardSpace';
import { Heading } from './Text';
import { radius, size, space, themedStyles } from './theme';
import { useIsWide } from './useIsWide';

interface SheetProps {
  title: string;
  /** Ignores taps outside, so that a stray one loses no typed text. */
  holdsInput?: boolean;
  isAnimated: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** At the bottom on a phone, in the middle of a wide window. Escape and Android's back close it. */
export function Sheet({ title, holdsInput, isAnimated, onClose, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const isWide = useIsWide();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={isAnimated ? 'fade' : 'none'}
      onRequestClose={onClose}
    >
      <KeyboardSpace style={[styles.scrim, isWide && styles.centered]}>
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => !holdsInput}
          onResponderRelease={onClose}
        />
        <View style={[styles.sheet, isWide && styles.dialog]}>
          <View style={styles.head}>
            <Heading level={2} numberOfLines={3} style={styles.title}>
              {title}
            </Heading>
            <IconButton label="Close" icon={X} onPress={onClose} />
          </View>
          <ScrollView
            key={title}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: bottom + space.gutter }]}
          >
            {children}
          </ScrollView>
        </View>
      </KeyboardSpace>
    </Modal>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  scrim: { justifyContent: 'flex-end', backgroundColor: colors.scrim },
  centered: { justifyContent: 'center', alignItems: 'center' },
  sheet: {
    maxHeight: '90%',
    borderTopWidth: 1,
    borderColor: colors.line,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
  },
  dialog: { width: size.form, borderRadius: radius.sheet, borderWidth: 1 },
  head: { flexDirection: 'row', alignItems: 'center', padding: space.sm, paddingStart: space.gutter },
  title: { flex: 1 },
  content: { gap: space.md, paddingHorizontal: space.gutter },
}));
