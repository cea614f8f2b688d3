import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

// Android says so only afterwards.
const TENSE = Platform.OS === 'ios' ? 'Will' : 'Did';

/** Never true in a browser. */
export function useIsKeyboardOpen(): boolean {
  const [isOpen, setIsOpen] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(`keyboard${TENSE}Show`, () => setIsOpen(true)),
      Keyboard.addListener(`keyboard${TENSE}Hide`, () => setIsOpen(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return isOpen;
}
