import { INVITE_LIFETIME_MS, revokeInvite } from '@friends/core/groups/inviteCommands';
import { openInvites, personIn } from '@friends/core/groups/views';
import type { ReactNode } from 'react';
import { useDates } from '../../session/useDates';
import { useLive } from '../../session/useLive';
import { useRun } from '../../session/useRun';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { useDialog } from '../../ui/dialogs';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { type OfGroup, useIsAdmin } from '../groups/useGroups';

/** The links that I may revoke. */
export function OpenInvites({ group: { id: groupId } }: OfGroup): ReactNode {
  const run = useRun();
  const show = useDialog();
  const { now, day, span } = useDates();
  const isAdmin = useIsAdmin(groupId);
  const invites = useLive(
    ({ view, personId }) =>
      openInvites(view, groupId, now)
        .filter(({ data }) => isAdmin || data.createdBy === personId)
        .map(({ id, data }) => ({
          id,
          data,
          title:
            data.createdBy === personId
              ? 'Your link'
              : `${personIn(view, groupId, data.createdBy).name}’s link`,
        })),
    [groupId, isAdmin, now],
  );

  function askToRevoke(inviteId: string): void {
    show({
      type: 'confirm',
      title: 'Revoke this link?',
      body: 'It stops working for good. People who have already joined stay.',
      action: { label: 'Revoke', onPress: () => run(revokeInvite, { groupId, inviteId }) },
    });
  }

  if (invites.length === 0) return null;
  return (
    <Section title="Open invites">
      <Card>
        {invites.map(({ id, data, title }) => (
          <Row
            key={id}
            title={title}
            detail={`${span(data.expiresAt - INVITE_LIFETIME_MS)} · ends ${day(data.expiresAt)}${data.withHistory ? ' · with earlier chat' : ''}`}
            controls={<Chip label="Revoke" about={title} onPress={() => askToRevoke(id)} />}
          />
        ))}
      </Card>
    </Section>
  );
}
