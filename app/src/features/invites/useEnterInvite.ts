import { personalTokenIn } from '@friends/core/discovery/personalLinks';
import { tokenInText } from '@friends/core/groups/inviteLinks';
import { z } from 'zod';
import { useGo } from '../../navigation/useGo';
import { useDialog } from '../../ui/dialogs';

const PastedLink = z
  .string()
  .refine((text) => tokenInText(text) ?? personalTokenIn(text), 'Paste the whole link that you were sent.');

/** Returns a function that asks for a link and opens it. */
export function useEnterInvite(): () => void {
  const go = useGo();
  const show = useDialog();

  function open(text: string): void {
    const [invite, personal] = [tokenInText(text), personalTokenIn(text)];
    if (invite) go.to('Join', { token: invite });
    else if (personal) go.to('PersonalLink', { token: personal });
  }

  return () =>
    show({
      type: 'prompt',
      title: 'Join with an invite',
      label: 'Invite link',
      input: { placeholder: 'Paste it here', inputMode: 'url', autoCapitalize: 'none', autoCorrect: false },
      schema: PastedLink,
      submitLabel: 'Continue',
      onSubmit: open,
    });
}
