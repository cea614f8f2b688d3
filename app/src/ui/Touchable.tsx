import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

interface KeyPress {
  nativeEvent: { key: string };
  preventDefault(): void;
}

/** The base of every control: it shows being pressed and being disabled. */
export function Touchable({ role = 'button', style, onPress, disabled, ...rest }: TouchableProps): ReactNode {
  // In browsers Space presses only buttons, but people expect it of switches, radios and tabs too.
  const keyboard = {
    onKeyDown(event: KeyPress): void {
      if (role === 'button' || disabled || event.nativeEvent.key !== ' ') return;
      event.preventDefault();
      onPress();
    },
  };
  return (
    <Pressable
      {...rest}
      {...keyboard}
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 }, disabled: { opacity: 0.45 } });
