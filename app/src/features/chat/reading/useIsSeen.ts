import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function onAppStateChange(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Whether this screen is on top, with the app in front. */
export function useIsSeen(): boolean {
  const isInFront = useSyncExternalStore(onAppStateChange, () => AppState.currentState === 'active');
  return useIsFocused() && isInFront;
}
