import type { InGroup } from '@friends/core/groups/access';
import { sharePayTo } from '@friends/core/payTo/commands';
import { type ReactNode, useState } from 'react';
import { useRun } from '../../session/useRun';
import { Card } from '../../ui/Card';
import { SwitchRow } from '../../ui/SwitchRow';
import { useAudiences } from './usePayTo';

/** For a group that can't see my details yet, so that those who owe me needn't ask for them. */
export function OfferToShare({ groupId }: InGroup): ReactNode {
  const run = useRun();
  const audience = useAudiences().find(({ group }) => group.id === groupId);
  const [wasShared] = useState(audience?.isShared);
  if (!audience || wasShared) return null;
  return (
    <Card>
      <SwitchRow
        title={`Share your details with ${audience.group.data.name}`}
        detail="Everyone there then sees all your ways to be paid"
        isOn={audience.isShared}
        onChange={(isShared) => run(sharePayTo, { groupId, isShared })}
      />
    </Card>
  );
}
