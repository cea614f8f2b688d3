import { Text } from '@friends/app/src/ui/Text';
import { space } from '@friends/app/src/ui/theme';
import type { ReactNode } from 'react';

export function DevLink(): ReactNode {
  return (
    <a href="/dev" style={{ padding: space.gutter, textAlign: 'center', textDecoration: 'none' }}>
      <Text weight="semibold" color="accentText">
        Development: demo people and sign-in codes
      </Text>
    </a>
  );
}
