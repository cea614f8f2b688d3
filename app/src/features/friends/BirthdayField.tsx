import type { Birthday } from '@friends/core/people/birthday';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useMemo, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { useDevice } from '../../session/contexts';
import { Chip } from '../../ui/Chip';
import { ChoicePills } from '../../ui/Choice';
import { ErrorText, Field } from '../../ui/Field';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { radius, size, space, themedStyles } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import type { Form } from '../../ui/useForm';
import { monthNames } from './birthdayWords';

interface BirthdayFieldProps {
  /** Null while it is empty. A day or month that is still missing is 0, which core's `Birthday` refuses. */
  value: Birthday | null;
  onChange: (value: Birthday | null) => void;
  error?: string;
}

const BLANK: Birthday = { day: 0, month: 0, year: null };

const numberIn = (text: string): number => Number(text.normalize('NFKC').replace(/\D/g, ''));

/** The props for a form's `birthday`. */
export function birthdayField<Values extends { birthday: Birthday | null }>(
  form: Form<Values>,
): BirthdayFieldProps {
  return {
    value: form.values.birthday,
    onChange: (birthday) => form.set('birthday', birthday),
    error: Object.keys(BLANK)
      .map((part) => form.errorAt(`birthday.${part}`))
      .find(Boolean),
  };
}

/** The platforms' own date pickers can't leave the year out. */
export function BirthdayField({ value, onChange, error }: BirthdayFieldProps): ReactNode {
  const styles = useStyles();
  const { languageTag } = useDevice().locale;
  const months = useMemo(() => monthNames(languageTag), [languageTag]);
  const [isPicking, setIsPicking] = useState(false);
  const birthday = value ?? BLANK;
  const month = months[birthday.month - 1];

  function change(part: Partial<Birthday>): void {
    const changed = { ...birthday, ...part };
    onChange(Object.values(changed).some(Boolean) ? changed : null);
  }

  return (
    <View role="group" aria-label="Birthday" style={styles.field}>
      <View style={styles.parts}>
        <View style={styles.part}>
          <TextField
            label="Birthday"
            placeholder="Day"
            inputMode="numeric"
            maxLength={2}
            value={String(birthday.day || '')}
            onChange={(text) => change({ day: numberIn(text) })}
          />
        </View>
        <View style={styles.part}>
          <Field label="Month">
            <Touchable
              aria-label={month ? `Month: ${month}` : 'Month'}
              aria-expanded={isPicking}
              onPress={() => {
                Keyboard.dismiss();
                setIsPicking(!isPicking);
              }}
              style={styles.month}
            >
              <Text variant="message" color={month ? 'text' : 'muted'} numberOfLines={1} style={styles.part}>
                {month ?? 'Month'}
              </Text>
              <Icon glyph={ChevronDown} size={16} color="muted" />
            </Touchable>
          </Field>
        </View>
        <View style={styles.part}>
          <TextField
            label="Year"
            placeholder="Optional"
            inputMode="numeric"
            maxLength={4}
            value={String(birthday.year ?? '')}
            onChange={(text) => change({ year: numberIn(text) || null })}
          />
        </View>
      </View>
      {isPicking && (
        <ChoicePills
          label="Month"
          options={months.map((label, index) => ({ value: String(index + 1), label }))}
          value={String(birthday.month)}
          onChange={(picked) => {
            change({ month: Number(picked) });
            setIsPicking(false);
          }}
        />
      )}
      <ErrorText error={error} />
      {value && (
        <View style={styles.parts}>
          <Chip label="Remove birthday" icon={X} onPress={() => onChange(null)} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  field: { gap: space.sm },
  parts: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  part: { flex: 1, minWidth: 0 },
  month: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
}));
