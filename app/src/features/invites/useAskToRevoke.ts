import { useDialog } from '../../ui/dialogs';

export function useAskToRevoke(): (revoke: () => void) => void {
  const show = useDialog();
  return (revoke) =>
    show({
      type: 'confirm',
      title: 'Revoke this link?',
      body: 'It stops working for good, for anyone who hasn’t used it yet.',
      action: { label: 'Revoke', onPress: revoke },
    });
}
