import type { Person } from '@friends/core/people/person';
import { type ReactNode, useState } from 'react';
import { Card } from '../../ui/Card';
import { SwitchRow } from '../../ui/SwitchRow';
import { type OfGroup, useMayInvite } from '../groups/useGroups';
import { LinkToShare } from './LinkToShare';
import { useInviteLink } from './useInviteLink';

/** A link to the group for anyone, or for the person that a placeholder stands for. */
export function Invitation({ group, placeholder }: OfGroup & { placeholder?: Person }): ReactNode {
  const [withHistory, setWithHistory] = useState(false);
  const mayShareHistory = useMayInvite(group.id, true);
  const answer = useInviteLink(group.id, withHistory && mayShareHistory, placeholder?.id);
  const join = group.data.needsApproval ? 'ask to join' : 'join';
  return (
    <>
      {mayShareHistory && (
        <Card>
          <SwitchRow
            title="Include earlier chat"
            detail="Lets them read what was said before"
            isOn={withHistory}
            onChange={setWithHistory}
          />
        </Card>
      )}
      <LinkToShare
        answer={answer}
        title={placeholder ? `Give this only to ${placeholder.name}` : 'Scan the code or send the link'}
        terms={placeholder ? `One person can ${join} as ${placeholder.name}` : `Anyone with it can ${join}`}
        message={`Join ${group.data.name}`}
      />
    </>
  );
}
