import { deleteAccountEndpoint } from '@friends/core/account/endpoints';
import type { ReactNode } from 'react';
import { useClient } from '../../session/contexts';
import { Card } from '../../ui/Card';
import { wordError } from '../../wording/errors';
import { AccountPage } from './AccountPage';
import { Confirmation } from './Confirmation';
import { Consequences } from './Consequences';
import { DownloadRow } from './DownloadRow';

export function DeleteAccountScreen(): ReactNode {
  const client = useClient();

  async function deleteAccount(permit: string): Promise<string | void> {
    const deleted = await client.call(deleteAccountEndpoint, { permit });
    return deleted.ok ? client.signOut('deleted') : wordError(deleted.error);
  }

  return (
    <AccountPage
      title="Delete account"
      render={(account) => (
        <Confirmation
          account={account}
          change="deleteAccount"
          submitLabel="Delete my account for good"
          isDestructive
          onConfirmed={deleteAccount}
        >
          <Consequences />
          <Card>
            <DownloadRow detail="Want a copy? Let it finish before you go on." />
          </Card>
        </Confirmation>
      )}
    />
  );
}
