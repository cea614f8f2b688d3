import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/EmptyState';
import { TitleHeader } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { TOOLS } from '../groups/emblems';

export function NearbyScreen(): ReactNode {
  return (
    <Screen header={<TitleHeader title="Nearby" />}>
      <EmptyState
        emblems={[TOOLS.nearby]}
        title="Nobody sees where you are"
        body="This is where close friends who choose to share their location will appear. Sharing isn’t available in this version."
      />
    </Screen>
  );
}
