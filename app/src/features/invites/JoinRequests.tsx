import { answerJoinRequest } from '@friends/core/groups/memberCommands';
import { claimOf, joinRequests, personIn } from '@friends/core/groups/views';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useLive } from '../../session/useLive';
import { useRun } from '../../session/useRun';
import { Avatar } from '../../ui/Avatar';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { useDialog } from '../../ui/dialogs';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { type OfGroup, useIsAdmin } from '../groups/useGroups';

/** Nothing unless I am an admin and someone is waiting. */
export function JoinRequests({ group: { id: groupId, data: group } }: OfGroup): ReactNode {
  const run = useRun();
  const show = useDialog();
  const isAdmin = useIsAdmin(groupId);
  const people = useLive(
    ({ view }) =>
      joinRequests(view, groupId).map((request) => ({
        ...personIn(view, groupId, request.data.personId),
        claim: claimOf(view, groupId, request)?.data,
      })),
    [groupId],
  );
  if (!isAdmin || people.length === 0) return null;
  return (
    <Section title={`Asking to join ${group.name}`}>
      <Card>
        {people.map((person) => {
          const answer = (approve: boolean): boolean =>
            run(answerJoinRequest, { groupId, personId: person.id, approve });
          const askToDecline = (): void =>
            show({
              type: 'confirm',
              title: `Decline ${person.name}?`,
              body: 'They are told, and need a new link to ask again.',
              action: { label: 'Decline', onPress: () => answer(false) },
            });
          return (
            <Row
              key={person.id}
              title={person.name}
              detail={
                person.claim &&
                (person.claim.type === 'child'
                  ? `Was here as the child ${person.claim.name}`
                  : `Takes the place of ${person.claim.name}`)
              }
              leading={<Avatar person={person} />}
              controls={
                <>
                  <IconButton label={`Decline ${person.name}`} icon={X} onPress={askToDecline} />
                  <Chip label="Approve" about={person.name} onPress={() => answer(true)} />
                </>
              }
            />
          );
        })}
      </Card>
    </Section>
  );
}
