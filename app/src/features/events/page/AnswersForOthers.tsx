import { answerEvent } from '@friends/core/events/answers';
import { type Guest, guestsOf } from '@friends/core/events/guests';
import type { Answer } from '@friends/core/events/rows';
import type { Plan } from '@friends/core/events/views';
import { mayActFor } from '@friends/core/groups/access';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { useLive } from '../../../session/useLive';
import { useRun } from '../../../session/useRun';
import { Avatar } from '../../../ui/Avatar';
import { Card } from '../../../ui/Card';
import { Chip } from '../../../ui/Chip';
import { useDialog } from '../../../ui/dialogs';
import { Row } from '../../../ui/Row';
import { Section } from '../../../ui/Section';
import { ANSWERS, refOf } from '../usePlans';
import { wordWaiting } from '../wording';

/** For my children, and for those who haven't joined. */
export function AnswersForOthers({ plan }: { plan: Plan }): ReactNode {
  const run = useRun();
  const show = useDialog();
  const guests = useLive(({ view }) => guestsOf(view, plan), [plan]);
  const others = useLive(
    ({ view, personId }) =>
      guests
        .filter(({ person }) => person.id !== personId && mayActFor(view, plan.groupId, personId, person.id))
        .sort((a, b) =>
          `${a.person.type} ${a.person.name}`.localeCompare(`${b.person.type} ${b.person.name}`),
        ),
    [guests, plan.groupId],
  );
  if (others.length === 0) return null;

  function ask({ person, answer: given }: Guest): void {
    const give = (answer: Answer | null): boolean =>
      run(answerEvent, { ...refOf(plan), personId: person.id, answer });
    show({
      type: 'menu',
      title: `Is ${person.name} going?`,
      actions: [
        ...ANSWERS.map(({ value, label }) => ({ label, onPress: () => give(value) })),
        given !== null && { label: 'No answer yet', onPress: () => give(null) },
      ],
    });
  }

  return (
    <Section title="Answer for">
      <Card>
        {others.map((guest) => {
          const { person, answer, isWaiting } = guest;
          const kind = person.type === 'child' ? 'Your child' : 'Hasn’t joined';
          return (
            <Row
              key={person.id}
              title={person.name}
              detail={isWaiting ? `${kind} · ${wordWaiting(guest, guests)}` : kind}
              leading={<Avatar person={person} />}
              controls={
                <Chip
                  label={ANSWERS.find(({ value }) => value === answer)?.label ?? 'Answer'}
                  about={`for ${person.name}`}
                  icon={ChevronDown}
                  onPress={() => ask(guest)}
                />
              }
            />
          );
        })}
      </Card>
    </Section>
  );
}
