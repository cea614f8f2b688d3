import { type ChildInGroup, PIN_LENGTH } from '@friends/core/kids/lock';
import { type ReactNode, useState } from 'react';
import { useDialog } from '../../../ui/dialogs';
import { showToast } from '../../../ui/toast';
import { PinPad } from './PinPad';
import { useLockControls } from './useChildLock';

/** Returns a function that asks for a new PIN, and then opens this child's screen if one is given. */
export function useChoosePin(): (shown?: ChildInGroup) => void {
  const show = useDialog();
  return (shown) =>
    show({
      type: 'custom',
      title: 'Choose a PIN',
      render: (close) => <ChoosePin shown={shown} close={close} />,
    });
}

function ChoosePin({ shown, close }: { shown: ChildInGroup | undefined; close: () => void }): ReactNode {
  const { choosePin } = useLockControls();
  const [{ first, error }, setStep] = useState<{ first?: string; error?: string }>({});

  function take(pin: string): void {
    if (!first) return setStep({ first: pin });
    if (pin !== first) return setStep({ error: 'Those didn’t match. Start again.' });
    close();
    choosePin(pin, shown);
    if (!shown) showToast('PIN changed');
  }

  const prompt = first
    ? 'Once more, to be sure.'
    : `You need these ${PIN_LENGTH} digits to leave the child’s screen.`;
  return <PinPad prompt={prompt} error={error} onEntered={take} />;
}
