import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useDialog } from '../ui/dialogs';
import { useCloseGuard } from '../ui/useCloseGuard';

/** Asks before a form with changes is left. Call what it returns once they are saved. */
export function useDiscardGuard(isDirty: boolean): () => void {
  const navigation = useNavigation();
  const show = useDialog();
  const isSaved = useRef(false);
  useCloseGuard(isDirty);

  usePreventRemove(isDirty, ({ data }) => {
    const leave = (): void => navigation.dispatch(data.action);
    if (isSaved.current) return leave();
    show({
      type: 'confirm',
      title: 'Discard your changes?',
      body: 'What you entered here hasn’t been saved.',
      action: { label: 'Discard', onPress: leave },
    });
  });

  return () => {
    isSaved.current = true;
  };
}
