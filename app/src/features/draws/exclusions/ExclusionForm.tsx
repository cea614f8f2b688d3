import { refOf } from '@friends/core/draws/access';
import { addExclusion } from '@friends/core/draws/exclusions';
import { PersonId } from '@friends/core/ids';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useClient } from '../../../session/contexts';
import { useSave } from '../../../session/useRun';
import { FormFooter } from '../../../ui/FormFooter';
import { PeoplePicker } from '../../../ui/PeoplePicker';
import { useForm } from '../../../ui/useForm';
import type { OfShown } from '../useDraws';

const People = z.array(PersonId);
const Household = z.object({ givers: People, people: People.min(2, 'Pick at least two people.') });
const OneWay = z.object({ givers: People.min(1, 'Pick someone.'), people: People.min(1, 'Pick someone.') });
type Picked = z.infer<typeof OneWay>;

export function ExclusionForm({
  shown: { draw, participants },
  isOneWay,
  close,
}: OfShown & { isOneWay: boolean; close: () => void }): ReactNode {
  const client = useClient();
  const save = useSave();
  const form = useForm<Picked, Picked>({
    schema: isOneWay ? OneWay : Household,
    initial: { givers: [], people: [] },
    onSubmit: ({ givers: [giverId], people }) =>
      save(addExclusion, { ...refOf(draw), exclusionId: client.newId(), giverId, people }) ?? close(),
  });
  const { givers, people } = form.values;

  function pickGiver(picked: PersonId[]): void {
    form.set('givers', picked);
    form.set(
      'people',
      people.filter((id) => !picked.includes(id)),
    );
  }

  return (
    <>
      {isOneWay && (
        <PeoplePicker
          isSingle
          label="This person"
          people={participants}
          picked={givers}
          error={form.errorAt('givers')}
          onChange={pickGiver}
        />
      )}
      <PeoplePicker
        label={isOneWay ? 'Doesn’t draw' : 'These don’t draw each other'}
        people={participants.filter(({ id }) => !givers.includes(id))}
        picked={people}
        error={form.errorAt('people')}
        onChange={(picked) => form.set('people', picked)}
      />
      <FormFooter form={form} label="Add exclusion" />
    </>
  );
}
