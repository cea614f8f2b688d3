import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

export function onWake(listener: () => void): () => void {
  const front = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  const network = addNetworkStateListener(() => listener());
  return () => {
    front.remove();
    network.remove();
  };
}
