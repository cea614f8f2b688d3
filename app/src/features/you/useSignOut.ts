import { useGo } from '../../navigation/useGo';
import { useClient, useSession } from '../../session/contexts';
import { useDialog } from '../../ui/dialogs';
import { showToast } from '../../ui/toast';
import { counted } from '../../wording/counts';
import { wordError } from '../../wording/errors';

/** Returns a function that asks, and then signs out. */
export function useSignOut(): () => void {
  const client = useClient();
  const { pendingCount, notSent } = useSession();
  const go = useGo();
  const show = useDialog();

  async function signOut(): Promise<void> {
    // So that the next person to sign in starts at Home.
    go.toTab('Home');
    const result = await client.signOut();
    if (!result.ok) showToast(`You are still signed in. ${wordError(result.error)}`);
  }

  return () => {
    const unsent = pendingCount.value + notSent.value.length;
    show({
      type: 'confirm',
      title: 'Sign out?',
      body:
        unsent > 0
          ? `You have ${counted(unsent, 'unsent change')}, which will be lost for good.`
          : 'Your groups are removed from this device until you sign in again.',
      action: { label: unsent > 0 ? 'Sign out anyway' : 'Sign out', onPress: () => void signOut() },
    });
  };
}
