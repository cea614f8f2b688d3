import {
  type Account,
  requestAddressCodeEndpoint,
  setAddressEndpoint,
  SETTING,
} from '@friends/core/account/endpoints';
import type { ApiError } from '@friends/core/api/endpoint';
import { Address, type Channel, CODE_LENGTH } from '@friends/core/signIn/endpoints';
import { type ReactNode, useState } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { useDiscardGuard } from '../../navigation/useDiscardGuard';
import { useGo } from '../../navigation/useGo';
import { useClient, useDevice } from '../../session/contexts';
import { Button } from '../../ui/Button';
import { ErrorText } from '../../ui/Field';
import { showToast } from '../../ui/toast';
import { useForm } from '../../ui/useForm';
import { wordError } from '../../wording/errors';
import { AccountPage } from './AccountPage';
import { AddressField } from './AddressField';
import { CHANNEL_NAMES, channelIn } from './channels';
import { CodeForm } from './CodeForm';
import { Confirmation } from './Confirmation';
import { Step } from './Step';

const USES = {
  email: 'You can sign in with it. Nobody in your groups sees it.',
  phone: 'You can sign in with it, and friends who have it can find you. Nobody in your groups sees it.',
};

export function ChangeAddressScreen({ route }: ScreenProps<'ChangeAddress'>): ReactNode {
  const channel = channelIn(route.params);
  return (
    <AccountPage
      title={`New ${CHANNEL_NAMES[channel]}`}
      render={(account) => <ChangeAddress account={account} channel={channel} />}
    />
  );
}

function ChangeAddress({ account, channel }: { account: Account; channel: Channel }): ReactNode {
  const go = useGo();
  const { call } = useClient();
  const { region } = useDevice().locale;
  const [step, setStep] = useState<{ name: 'confirm' | 'address' | 'code'; setback?: string }>({
    name: 'confirm',
  });
  const [permit, setPermit] = useState('');
  const form = useForm({ schema: Address, initial: { channel, address: '', region }, onSubmit: send });
  const allowLeaving = useDiscardGuard(form.isDirty);
  const name = CHANNEL_NAMES[channel];

  function fail(error: ApiError): string | void {
    if (error === 'confirm_again') return setStep({ name: 'confirm', setback: wordError(error) });
    if (error === 'address_taken') return setStep({ name: 'address', setback: wordError(error) });
    return wordError(error);
  }

  async function send(address: Address): Promise<string | void> {
    const sent = await call(requestAddressCodeEndpoint, { ...address, permit });
    return sent.ok ? setStep({ name: 'code' }) : fail(sent.error);
  }

  async function save(code: string): Promise<string | void> {
    const saved = await call(setAddressEndpoint, { ...form.values, permit, code });
    if (!saved.ok) return fail(saved.error);
    showToast(`Your new ${name} is saved.`);
    allowLeaving();
    return go.back();
  }

  if (step.name === 'confirm')
    return (
      <Confirmation
        account={account}
        change={SETTING[channel]}
        submitLabel="Continue"
        onConfirmed={(given) => {
          setPermit(given);
          setStep({ name: 'address' });
        }}
      >
        <ErrorText error={step.setback} />
      </Confirmation>
    );
  if (step.name === 'address')
    return (
      <Step
        title={`Enter your new ${name}`}
        body={account[channel] ? `It replaces ${account[channel]}. ${USES[channel]}` : USES[channel]}
      >
        <AddressField
          channel={channel}
          {...form.field('address')}
          error={form.errorAt('address') ?? form.failure ?? step.setback}
          autoFocus
          onChange={(address) => {
            form.set('address', address);
            setStep({ name: 'address' });
          }}
          onSubmitEditing={form.submit}
        />
        <Button label="Send code" isBusy={form.isBusy} onPress={form.submit} />
      </Step>
    );
  return (
    <Step
      title="One more code"
      body={`We sent a ${CODE_LENGTH}-digit code to ${form.values.address.trim()}.`}
    >
      <CodeForm
        submitLabel="Save"
        onSubmit={save}
        onResend={() => send(form.values)}
        back={{
          label: channel === 'email' ? 'Change address' : 'Change number',
          onPress: () => setStep({ name: 'address' }),
        }}
      />
    </Step>
  );
}
