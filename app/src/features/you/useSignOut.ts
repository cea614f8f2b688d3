import { useGo } from '../../navigation/useGo';
import { useClient, useSession } from '../../session/contexts';
import { useDialog } from '../../ui/dialogs';
import { showToast } from '../../ui/toast';
import { counted } from '../../wording/counts';
import { wordError } from '../../wording/errors';

/** Returns a function that asks, and then signs out. */
export function useSignOut(): () => void {
  const client = useClient();
  const { pendingCount, notSent, uploads } = useSession();
  const go = useGo();
  const show = useDialog();

  async function signOut(): Promise<void> {
    // So that the next person to sign in starts at Home.
    go.toTab('Home');
    const result = await client.signOut();
    if (!result.ok) showToast(`You are still signed in. ${wordError(result.error)}`);
  }

  return () => {
    const changes = pendingCount.value + notSent.value.length;
    const files = uploads.count.value;
    const unsent = [
      changes > 0 && counted(changes, 'unsent change'),
      files > 0 && counted(files, 'unfinished upload'),
    ]
      .filter(Boolean)
      .join(' and ');
    show({
      type: 'confirm',
      title: 'Sign out?',
      body: unsent
        ? `You have ${unsent}, which will be lost for good.`
        : 'Your groups are removed from this device until you sign in again.',
      action: { label: unsent ? 'Sign out anyway' : 'Sign out', onPress: () => void signOut() },
    });
  };
}
