import { type ReactNode, type RefObject } from 'react';
import { StyleSheet, TextInput, type TextInputKeyPressEvent, type TextInputProps, View } from 'react-native';
import { Text } from '../../../ui/Text';

/** Grows with its text. Enter sends and Shift+Enter starts a new line. */
export function MessageInput({
  onSubmitEditing,
  style,
  ...props
}: TextInputProps & { ref: RefObject<TextInput | null>; onSubmitEditing: () => void }): ReactNode {
  function sendOnEnter(event: TextInputKeyPressEvent): void {
    props.onKeyPress?.(event);
    const key: unknown = event.nativeEvent;
    // While composing, as in Japanese, Enter picks the word.
    if (!(key instanceof KeyboardEvent) || key.key !== 'Enter' || key.shiftKey || key.isComposing) return;
    event.preventDefault();
    onSubmitEditing();
  }

  // A textarea has no height of its own, so an unseen copy of the text gives it one.
  return (
    <View style={styles.frame}>
      <Text aria-hidden style={[style, styles.copy]}>{`${props.value}\u200b`}</Text>
      <TextInput
        {...props}
        multiline
        onKeyPress={sendOnEnter}
        style={[style, StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: 'row' },
  copy: { opacity: 0, overflow: 'hidden' },
  input: { width: '100%', height: '100%' },
});
