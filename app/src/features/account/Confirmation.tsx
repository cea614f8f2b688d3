import {
  type Account,
  type AccountChange,
  confirmEndpoint,
  REMOVING,
  requestConfirmationEndpoint,
} from '@friends/core/account/endpoints';
import { Channel, CODE_LENGTH } from '@friends/core/signIn/endpoints';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';
import { useGo } from '../../navigation/useGo';
import { useClient } from '../../session/contexts';
import { Button } from '../../ui/Button';
import { ChoiceList } from '../../ui/Choice';
import { ErrorText } from '../../ui/Field';
import { useForm } from '../../ui/useForm';
import { wordError } from '../../wording/errors';
import { waysToConfirm } from './channels';
import { CodeForm } from './CodeForm';
import { Step } from './Step';

interface ConfirmationProps {
  account: Account;
  change: AccountChange;
  submitLabel: string;
  isDestructive?: boolean;
  /** Returns words for what went wrong, if anything did. */
  onConfirmed: (permit: string) => Promise<string | void> | void;
  /** What the person should know before they ask for the code. */
  children?: ReactNode;
}

/** Has the person prove that the account is theirs, through an address that it already has. */
export function Confirmation({
  account,
  change,
  onConfirmed,
  children,
  ...button
}: ConfirmationProps): ReactNode {
  const go = useGo();
  const { call } = useClient();
  const ways = waysToConfirm(account).filter((channel) => change !== REMOVING[channel]);
  const [isSent, setIsSent] = useState(false);
  // A code works once, so a second try after a failure goes on from here.
  const [permit, setPermit] = useState<string>();
  const form = useForm({ schema: z.object({ via: Channel }), initial: { via: ways[0] }, onSubmit: send });
  const { via } = form.values;

  async function send(to: { via: Channel }): Promise<string | void> {
    const sent = await call(requestConfirmationEndpoint, { ...to, change });
    setPermit(undefined);
    return sent.ok ? setIsSent(true) : wordError(sent.error);
  }

  async function confirm(given: { via: Channel; code: string }): Promise<string | void> {
    if (permit) return onConfirmed(permit);
    const confirmed = await call(confirmEndpoint, { ...given, change });
    if (!confirmed.ok) return wordError(confirmed.error);
    setPermit(confirmed.value.permit);
    return onConfirmed(confirmed.value.permit);
  }

  if (!via)
    return (
      <Step
        title="No code can reach you"
        body="This needs a code, and this server has stopped sending texts. Ask whoever runs it for help."
      />
    );
  if (isSent)
    return (
      <Step
        title={via === 'email' ? 'Check your e-mail' : 'Check your messages'}
        body={`We sent a ${CODE_LENGTH}-digit code to ${account[via]}.`}
      >
        <CodeForm
          {...button}
          onSubmit={(code) => confirm({ via, code })}
          onResend={() => send({ via })}
          back={
            ways.length > 1
              ? { label: 'Send it elsewhere', onPress: () => setIsSent(false) }
              : { label: 'Cancel', onPress: go.back }
          }
        />
      </Step>
    );
  return (
    <>
      {children}
      <Step
        title="First, confirm that it’s you"
        body={ways.length > 1 ? 'Where should we send your code?' : `We’ll send a code to ${account[via]}.`}
      >
        {ways.length > 1 && (
          <ChoiceList
            label="Send the code to"
            options={ways.map((value) => ({ value, label: account[value] ?? '' }))}
            value={via}
            onChange={(chosen) => form.set('via', chosen)}
          />
        )}
        <ErrorText error={form.failure} />
        <Button label="Send code" isBusy={form.isBusy} onPress={form.submit} />
      </Step>
    </>
  );
}
