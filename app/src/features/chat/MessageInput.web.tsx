import { type ReactNode, useLayoutEffect, useRef } from 'react';
import { TextInput, type TextInputKeyPressEvent, type TextInputProps } from 'react-native';

/** Grows with its text. Enter sends and Shift+Enter starts a new line. */
export function MessageInput({
  onSubmitEditing,
  ...props
}: TextInputProps & { onSubmitEditing: () => void }): ReactNode {
  const input = useRef<TextInput>(null);

  useLayoutEffect(() => {
    const area: unknown = input.current;
    if (!(area instanceof HTMLTextAreaElement)) return;
    area.style.height = 'auto';
    area.style.height = `${area.scrollHeight}px`;
  });

  function sendOnEnter(event: TextInputKeyPressEvent): void {
    const key: unknown = event.nativeEvent;
    // While composing, as in Japanese, Enter picks the word.
    if (!(key instanceof KeyboardEvent) || key.key !== 'Enter' || key.shiftKey || key.isComposing) return;
    event.preventDefault();
    onSubmitEditing();
  }

  return <TextInput {...props} ref={input} multiline numberOfLines={1} onKeyPress={sendOnEnter} />;
}
