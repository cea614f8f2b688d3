import { type Address, CODE_LENGTH, requestCodeEndpoint } from '@friends/core/signIn/endpoints';
import { type ReactNode, useEffect } from 'react';
import { useClient } from '../../session/contexts';
import { useAndroidBack } from '../../ui/useAndroidBack';
import { wordSignInError } from '../../wording/errors';
import { CodeForm } from '../account/CodeForm';
import { StepTitle } from './WelcomeFrame';

const fetchRestOfApp = (): Promise<boolean> => import('../../signedIn').then(Boolean, () => false);

export function CodeStep({ address, onBack }: { address: Address; onBack: () => void }): ReactNode {
  const client = useClient();
  useAndroidBack(onBack);
  useEffect(() => void fetchRestOfApp(), []);

  async function signIn(code: string): Promise<string | undefined> {
    // A code works once, so it is not used until the app that it opens is here.
    if (!(await fetchRestOfApp())) return wordSignInError('unavailable');
    const result = await client.signIn({ ...address, code });
    return result.ok ? undefined : wordSignInError(result.error);
  }

  async function resend(): Promise<string | undefined> {
    const result = await client.call(requestCodeEndpoint, address);
    return result.ok ? undefined : wordSignInError(result.error);
  }

  const isEmail = address.channel === 'email';
  return (
    <>
      <StepTitle
        title={isEmail ? 'Check your e-mail' : 'Check your messages'}
        body={`We sent a ${CODE_LENGTH}-digit code to ${address.address}.`}
      />
      <CodeForm
        submitLabel="Sign in"
        onSubmit={signIn}
        onResend={resend}
        back={{ label: isEmail ? 'Change address' : 'Change number', onPress: onBack }}
      />
    </>
  );
}
