import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** For steps outside the navigator, which handles the button everywhere else. */
export function useAndroidBack(onBack: () => void): void {
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
