import { Code } from '@friends/core/signIn/endpoints';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { type Action, Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { font } from '../../ui/theme';
import { useForm } from '../../ui/useForm';

/** `onSubmit` and `onResend` return words for what went wrong, if anything did. */
interface CodeFormProps {
  submitLabel: string;
  isDestructive?: boolean;
  onSubmit: (code: string) => Promise<string | void>;
  onResend: () => Promise<string | void>;
  back: Action;
}

/** Takes the code that was just sent, for signing in or for a change to the account. */
export function CodeForm({ submitLabel, isDestructive, onSubmit, onResend, back }: CodeFormProps): ReactNode {
  const [resendNote, setResendNote] = useState<string>();
  const form = useForm({
    schema: z.object({ code: Code }),
    initial: { code: '' },
    onSubmit: ({ code }) => onSubmit(code),
  });

  async function resend(): Promise<void> {
    form.reset();
    setResendNote('Sending…');
    setResendNote((await onResend()) ?? 'A new code is on its way.');
  }

  return (
    <>
      <TextField
        label="Code"
        {...form.field('code')}
        error={form.errorAt('code') ?? form.failure}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        returnKeyType="done"
        onSubmitEditing={form.submit}
        style={styles.code}
      />
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        label={submitLabel}
        isBusy={form.isBusy}
        onPress={form.submit}
      />
      <View style={styles.others}>
        <Button variant="plain" label="Send a new code" onPress={() => void resend()} />
        <Button variant="plain" {...back} />
      </View>
      <Text aria-live="polite" variant="detail" color="muted" centered>
        {resendNote}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: font.semibold, fontSize: 24, letterSpacing: 8, textAlign: 'center' },
  others: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
