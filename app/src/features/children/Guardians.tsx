import { addGuardian, removeGuardian } from '@friends/core/children/commands';
import { MAX_GUARDIANS } from '@friends/core/children/rows';
import { guardiansOf, possibleGuardians } from '@friends/core/children/views';
import type { Person } from '@friends/core/people/person';
import { type ReactNode, useState } from 'react';
import { useGo } from '../../navigation/useGo';
import { useSession } from '../../session/contexts';
import { useLive } from '../../session/useLive';
import { useRun, useSave } from '../../session/useRun';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { useDialog } from '../../ui/dialogs';
import { ErrorText } from '../../ui/Field';
import { Chevron, Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import type { OfChild } from './useChildren';

export function Guardians({ child }: OfChild): ReactNode {
  const me = useSession().personId;
  const go = useGo();
  const run = useRun();
  const show = useDialog();
  const { personId: childId, name } = child.data;
  const guardians = useLive(({ view, personId }) => guardiansOf(view, personId, child), [child]);

  const add = (): void =>
    show({
      type: 'custom',
      title: `Add a guardian for ${name}`,
      render: (close) => <GuardianPicker child={child} close={close} />,
    });

  function askToRemove({ id: personId, name: theirName }: Person): void {
    const isMe = personId === me;
    show({
      type: 'confirm',
      title: isMe ? `Step back as ${name}’s guardian?` : `Remove ${theirName} as a guardian?`,
      body: `${isMe ? 'You' : 'They'} lose this profile at once. ${name} leaves any group that has no other guardian in it.`,
      action: {
        label: isMe ? 'Step back' : 'Remove',
        onPress: () => run(removeGuardian, { childId, personId }) && isMe && go.back(),
      },
    });
  }

  return (
    <Section
      title="Guardians"
      {...(guardians.length < MAX_GUARDIANS
        ? { action: { label: 'Add a guardian', onPress: add } }
        : { note: `${MAX_GUARDIANS} at most` })}
    >
      <Card>
        {guardians.map((guardian) => (
          <Row
            key={guardian.id}
            title={guardian.id === me ? `${guardian.name} (you)` : guardian.name}
            leading={<Avatar person={guardian} />}
            controls={
              guardians.length > 1 && (
                <Chip
                  {...(guardian.id === me
                    ? { label: 'Step back' }
                    : { label: 'Remove', about: guardian.name })}
                  onPress={() => askToRemove(guardian)}
                />
              )
            }
          />
        ))}
      </Card>
    </Section>
  );
}

/** In two steps, since a slip of the thumb would give the child's profile to the wrong person. */
function GuardianPicker({ child, close }: OfChild & { close: () => void }): ReactNode {
  const save = useSave();
  const [picked, setPicked] = useState<Person>();
  const [failure, setFailure] = useState<string>();
  const { personId: childId, name } = child.data;
  const people = useLive(({ view, personId }) => possibleGuardians(view, personId, child), [child]);

  function add({ id: personId }: Person): void {
    const refusal = save(addGuardian, { childId, personId });
    if (refusal) setFailure(refusal);
    else close();
  }

  if (picked)
    return (
      <>
        <Text role="status" color="muted">
          {`${picked.name} can then do all that you can: see ${name}’s birthday, answer for ${name}, change the guardians, and delete or hand over the profile.`}
        </Text>
        <ErrorText error={failure} />
        <Button label={`Make ${picked.name} a guardian`} onPress={() => add(picked)} />
        <Button variant="secondary" label="Cancel" onPress={close} />
      </>
    );
  return (
    <>
      <Text color="muted">
        Only a friend can be a guardian. If someone is missing, add them as a friend first.
      </Text>
      {people.length > 0 && (
        <Card>
          {people.map((person) => (
            <Row
              key={person.id}
              title={person.name}
              leading={<Avatar person={person} />}
              trailing={<Chevron />}
              onPress={() => setPicked(person)}
            />
          ))}
        </Card>
      )}
    </>
  );
}
