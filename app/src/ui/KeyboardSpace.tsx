import type { ReactNode } from 'react';
import { KeyboardAvoidingView, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Fills the window above the keyboard. The app and each sheet have one, so screens need none. */
export function KeyboardSpace({
  style,
  children,
}: {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}): ReactNode {
  // The keyboard may cover the room that content leaves for the home bar.
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={[{ flex: 1 }, style]}>
      {children}
    </KeyboardAvoidingView>
  );
}
