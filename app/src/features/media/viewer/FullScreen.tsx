import { useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useLayoutEffect } from 'react';

export interface FullScreenProps {
  label: string;
  /** What each key does, where there is a keyboard. */
  keys: Record<string, () => unknown>;
  onClose: () => void;
  children: ReactNode;
}

/** Around a dark screen of the stack, which Android's back closes like any other. */
export function FullScreen({ children }: FullScreenProps): ReactNode {
  const navigation = useNavigation();
  // On iOS, a swipe to the right would go back and not to the previous photo.
  useLayoutEffect(() => navigation.setOptions({ gestureEnabled: false, animation: 'fade' }), [navigation]);
  return (
    <>
      <StatusBar style="light" />
      {children}
    </>
  );
}
