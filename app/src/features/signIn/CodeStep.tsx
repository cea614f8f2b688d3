import { type Address, Code, CODE_LENGTH, requestCodeEndpoint } from '@friends/core/signIn/endpoints';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { useClient } from '../../session/contexts';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { font } from '../../ui/theme';
import { useAndroidBack } from '../../ui/useAndroidBack';
import { useForm } from '../../ui/useForm';
import { wordSignInError } from '../../wording/errors';
import { StepTitle } from './WelcomeFrame';

const fetchRestOfApp = (): Promise<boolean> => import('../../signedIn').then(Boolean, () => false);

export function CodeStep({ address, onBack }: { address: Address; onBack: () => void }): ReactNode {
  const client = useClient();
  const [resendNote, setResendNote] = useState<string>();
  const form = useForm({
    schema: z.object({ code: Code }),
    initial: { code: '' },
    async onSubmit({ code }) {
      // A code works once, so it is not used until the app that it opens is here.
      if (!(await fetchRestOfApp())) return wordSignInError('unavailable');
      const result = await client.signIn({ ...address, code });
      return result.ok ? undefined : wordSignInError(result.error);
    },
  });
  useAndroidBack(onBack);
  useEffect(() => void fetchRestOfApp(), []);

  async function resend(): Promise<void> {
    form.reset();
    setResendNote('Sending…');
    const result = await client.call(requestCodeEndpoint, address);
    setResendNote(result.ok ? 'A new code is on its way.' : wordSignInError(result.error));
  }

  const isEmail = address.channel === 'email';
  return (
    <>
      <StepTitle
        title={isEmail ? 'Check your e-mail' : 'Check your messages'}
        body={`We sent a ${CODE_LENGTH}-digit code to ${address.address}.`}
      />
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
      <Button label="Sign in" isBusy={form.isBusy} onPress={form.submit} />
      <View style={styles.others}>
        <Button variant="plain" label="Send a new code" onPress={() => void resend()} />
        <Button variant="plain" label={isEmail ? 'Change address' : 'Change number'} onPress={onBack} />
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
