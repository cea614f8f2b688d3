import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function onAppStateChange(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

export const useIsAppInFront = (): boolean =>
  useSyncExternalStore(onAppStateChange, () => AppState.currentState === 'active');
