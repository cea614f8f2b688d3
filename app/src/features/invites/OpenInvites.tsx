import { INVITE_LIFETIME_MS, revokeInvite } from '@friends/core/groups/inviteCommands';
import { openInvites, personIn } from '@friends/core/groups/views';
import type { ReactNode } from 'react';
import { useDates } from '../../session/useDates';
import { useLive } from '../../session/useLive';
import { useRun } from '../../session/useRun';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { type OfGroup, useIsAdmin } from '../groups/useGroups';
import { useAskToRevoke } from './useAskToRevoke';

/** The links that I may revoke. */
export function OpenInvites({ group: { id: groupId } }: OfGroup): ReactNode {
  const run = useRun();
  const askToRevoke = useAskToRevoke();
  const { now, day, span } = useDates();
  const isAdmin = useIsAdmin(groupId);
  const invites = useLive(
    ({ view, personId }) =>
      openInvites(view, groupId, now)
        .filter(({ data }) => isAdmin || data.createdBy === personId)
        .map(({ id, data }) => {
          const whose =
            data.createdBy === personId ? 'Your' : `${personIn(view, groupId, data.createdBy).name}’s`;
          const forWhom = data.claims ? ` for ${personIn(view, groupId, data.claims).name}` : '';
          return { id, data, title: `${whose} link${forWhom}` };
        }),
    [groupId, isAdmin, now],
  );

  if (invites.length === 0) return null;
  return (
    <Section title="Open invites">
      <Card>
        {invites.map(({ id, data, title }) => (
          <Row
            key={id}
            title={title}
            detail={`${span(data.expiresAt - INVITE_LIFETIME_MS)} · ends ${day(data.expiresAt)}${data.withHistory ? ' · with earlier chat' : ''}`}
            controls={
              <Chip
                label="Revoke"
                about={title}
                onPress={() => askToRevoke(() => run(revokeInvite, { groupId, inviteId: id }))}
              />
            }
          />
        ))}
      </Card>
    </Section>
  );
}
