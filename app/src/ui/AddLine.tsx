import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useRef } from 'react';
import { TextInput, View } from 'react-native';
import { ErrorText, type ValueFieldProps } from './Field';
import { IconButton } from './IconButton';
import { radius, size, space, themedStyles, typography, useTheme } from './theme';

interface AddLineProps extends ValueFieldProps {
  placeholder: string;
  onAdd: () => void;
}

/** One line that adds something, and keeps the keyboard open for the next. */
export function AddLine({ label, placeholder, value, error, onChange, onAdd }: AddLineProps): ReactNode {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const input = useRef<TextInput>(null);

  function add(): void {
    if (value.trim()) onAdd();
    input.current?.focus();
  }

  return (
    <>
      <ErrorText error={error} />
      <View style={styles.line}>
        <TextInput
          ref={input}
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholder={placeholder}
          value={value}
          onChangeText={onChange}
          onSubmitEditing={add}
          submitBehavior="submit"
          // react-native-web doesn't know `submitBehavior`.
          blurOnSubmit={false}
          placeholderTextColor={colors.muted}
          keyboardAppearance={scheme}
          style={styles.input}
        />
        <IconButton variant="primary" label="Add" icon={Plus} onPress={add} />
      </View>
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.target,
    paddingHorizontal: space.gutter,
    borderRadius: radius.pill,
    backgroundColor: colors.sunken,
    color: colors.text,
    fontFamily: typography.message.fontFamily,
    fontSize: typography.message.fontSize,
  },
}));
