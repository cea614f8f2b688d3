import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect } from 'react';
import { useTheme } from './theme';

/** Makes what the system draws around the app match the theme. */
export function SystemChrome(): ReactNode {
  const { scheme, colors } = useTheme();
  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors]);
  return <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />;
}
