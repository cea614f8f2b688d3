import { answerJoinRequest } from '@friends/core/groups/memberCommands';
import { joinRequests, personIn } from '@friends/core/groups/views';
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
    ({ view }) => joinRequests(view, groupId).map(({ data }) => personIn(view, groupId, data.personId)),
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
