import { setDiscovery } from '@friends/core/people/commands';
import { profileOf } from '@friends/core/people/rows';
import type { ReactNode } from 'react';
import { useLive } from '../../session/useLive';
import { useRun } from '../../session/useRun';
import { Section } from '../../ui/Section';
import { DiscoveryChoice } from './DiscoveryChoice';

export function DiscoverySettings(): ReactNode {
  const run = useRun();
  const choice = useLive(
    ({ view, personId }) => profileOf(view, personId)?.data.discoverableBy ?? 'contacts',
    [],
  );
  return (
    <Section title="Who can find you by number">
      <DiscoveryChoice value={choice} onChange={(discoverableBy) => run(setDiscovery, { discoverableBy })} />
    </Section>
  );
}
