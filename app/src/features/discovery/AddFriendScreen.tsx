import type { ReactNode } from 'react';
import { useGo } from '../../navigation/useGo';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { DiscoverySettings } from './DiscoverySettings';

export function AddFriendScreen(): ReactNode {
  return (
    <Screen header={<Header title="Add a friend" onBack={useGo().back} />}>
      <DiscoverySettings />
    </Screen>
  );
}
