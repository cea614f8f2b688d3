import { tokenInText } from '@friends/core/groups/inviteLinks';
import { z } from 'zod';
import { useGo } from '../../navigation/useGo';
import { useDialog } from '../../ui/dialogs';

const PastedInvite = z
  .string()
  .transform(tokenInText)
  .pipe(z.string('Paste the whole link that you were sent.'));

/** Returns a function that asks for a link and opens it. */
export function useEnterInvite(): () => void {
  const go = useGo();
  const show = useDialog();
  return () =>
    show({
      type: 'prompt',
      title: 'Join with an invite',
      label: 'Invite link',
      input: { placeholder: 'Paste it here', inputMode: 'url', autoCapitalize: 'none', autoCorrect: false },
      schema: PastedInvite,
      submitLabel: 'Continue',
      onSubmit: (token) => go.to('Join', { token }),
    });
}
