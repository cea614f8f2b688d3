import { removeAddressEndpoint, REMOVING } from '@friends/core/account/endpoints';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { useGo } from '../../navigation/useGo';
import { useClient } from '../../session/contexts';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { showToast } from '../../ui/toast';
import { wordError } from '../../wording/errors';
import { AccountPage } from './AccountPage';
import { CHANNEL_NAMES, channelIn } from './channels';
import { Confirmation } from './Confirmation';
import { Step } from './Step';

export function RemoveAddressScreen({ route }: ScreenProps<'RemoveAddress'>): ReactNode {
  const go = useGo();
  const { call } = useClient();
  const channel = channelIn(route.params);
  const name = CHANNEL_NAMES[channel];

  async function remove(permit: string): Promise<string | void> {
    const removed = await call(removeAddressEndpoint, { channel, permit });
    if (!removed.ok) return wordError(removed.error);
    showToast(`Your ${name} is removed.`);
    return go.back();
  }

  return (
    <AccountPage
      title={`Remove ${name}`}
      render={(account) =>
        account[channel] ? (
          <Confirmation
            account={account}
            change={REMOVING[channel]}
            submitLabel={`Remove ${name}`}
            isDestructive
            onConfirmed={remove}
          >
            <Card padded>
              <Text>
                You won’t be able to sign in with {account[channel]}
                {channel === 'phone' ? ', and nobody will find you by it.' : '.'}
              </Text>
            </Card>
          </Confirmation>
        ) : (
          <Step title="Nothing to remove" body={`Your account has no ${name}.`} />
        )
      }
    />
  );
}
