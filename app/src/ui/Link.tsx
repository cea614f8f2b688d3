import type { ReactNode } from 'react';
import { Linking, Text } from 'react-native';
import { showToast } from './toast';

const UNDERLINED = { textDecorationLine: 'underline' } as const;

/** Inside a `Text`, whose look it takes. It opens outside the app. */
export function Link({ href, children }: { href: string; children: string }): ReactNode {
  const open = (): void => void Linking.openURL(href).catch(() => showToast('No app here opens this link.'));
  return (
    <Text role="link" onPress={open} style={UNDERLINED}>
      {children}
    </Text>
  );
}
