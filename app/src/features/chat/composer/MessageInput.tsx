import type { ReactNode, RefObject } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

/** Grows with its text. On a phone Return starts a new line, so `onSubmitEditing` is not called. */
export function MessageInput(
  props: TextInputProps & { ref: RefObject<TextInput | null>; onSubmitEditing: () => void },
): ReactNode {
  return <TextInput {...props} multiline submitBehavior="newline" onSubmitEditing={undefined} />;
}
