import { MAX_MESSAGE_LENGTH, MessageText } from '@friends/core/chat/rows';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useRef, useState } from 'react';
import { type TextInput, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ErrorText } from '../../ui/Field';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { size, space, themedStyles, typography, useTheme } from '../../ui/theme';
import { useCloseGuard } from '../../ui/useCloseGuard';
import { MessageInput } from './MessageInput';

interface ComposerProps {
  initial: string;
  /** Returns whether the text was taken. If not, it stays. */
  onSend: (text: string) => boolean;
  onChange?: (text: string) => void;
  /** Given while editing an earlier message. */
  onCancel?: () => void;
}

function problemWith(text: string): string | undefined {
  const excess = text.length - MAX_MESSAGE_LENGTH;
  if (excess > 0)
    return `A message holds ${MAX_MESSAGE_LENGTH.toLocaleString('en')} characters. Remove ${excess.toLocaleString('en')}, or send it in parts.`;
  return text ? MessageText.safeParse(text).error?.issues[0]?.message : undefined;
}

export function Composer({ initial, onSend, onChange, onCancel }: ComposerProps): ReactNode {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const input = useRef<TextInput>(null);
  const [text, setText] = useState(initial);
  const problem = problemWith(text.trim());
  const canSend = text.trim() !== '' && !problem;
  useCloseGuard(text.trim() !== '');

  function change(typed: string): void {
    setText(typed);
    onChange?.(typed);
  }

  function send(): void {
    if (canSend && onSend(text)) change('');
    input.current?.focus();
  }

  return (
    <View style={[styles.bar, { paddingBottom: bottom }]}>
      <View style={styles.column}>
        {onCancel && (
          <Text variant="detail" weight="semibold" color="accentText">
            Editing your message
          </Text>
        )}
        <ErrorText error={problem} />
        <View style={styles.line}>
          {onCancel && <IconButton label="Stop editing" icon={X} onPress={onCancel} />}
          <MessageInput
            ref={input}
            aria-label="Message"
            placeholder="Message"
            placeholderTextColor={colors.muted}
            keyboardAppearance={scheme}
            autoFocus={Boolean(onCancel)}
            value={text}
            onChangeText={change}
            onSubmitEditing={send}
            onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Escape' && onCancel?.()}
            style={styles.input}
          />
          <IconButton
            variant="primary"
            label={onCancel ? 'Save' : 'Send'}
            icon={onCancel ? Check : ArrowUp}
            disabled={!canSend}
            onPress={send}
          />
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bar: { borderTopWidth: 1, borderColor: colors.line, backgroundColor: colors.surface },
  column: {
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: 10,
  },
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  input: {
    ...typography.message,
    flex: 1,
    minHeight: size.target,
    maxHeight: 154,
    paddingHorizontal: space.gutter,
    paddingVertical: 11,
    borderRadius: size.target / 2,
    backgroundColor: colors.sunken,
    color: colors.text,
  },
}));
