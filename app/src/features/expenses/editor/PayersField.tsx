import type { PersonId } from '@friends/core/ids';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { Avatar } from '../../../ui/Avatar';
import type { Option } from '../../../ui/Choice';
import { ChoiceField } from '../../../ui/ChoiceField';
import { Field } from '../../../ui/Field';
import { Tile } from '../../../ui/Tile';
import type { Form } from '../../../ui/useForm';
import { CandidateList } from './CandidateList';
import type { Draft } from './draft';
import { PartInput, Remainder } from './PartInput';
import { inMoney, readParts } from './typedParts';
import type { Candidate } from './useCandidates';

const SEVERAL: Option<'several'> = {
  value: 'several',
  label: 'Several people',
  leading: <Tile emblem={{ icon: Users, hue: 'violet' }} />,
};

export function PayersField({
  form,
  people,
}: {
  form: Form<Draft>;
  people: readonly Candidate[];
}): ReactNode {
  const { paidBy } = form.values;
  const whole = inMoney(form.values);
  const error = form.errorAt('paidBy');

  function pick(payer: PersonId | 'several'): void {
    if (payer !== 'several') form.set('paidBy', payer);
    else if (typeof paidBy === 'string') form.set('paidBy', { [paidBy]: '' });
  }

  return (
    <>
      <ChoiceField<PersonId | 'several'>
        label="Paid by"
        options={[
          ...people.map((person) => ({
            value: person.id,
            label: person.label,
            leading: <Avatar person={person} />,
          })),
          SEVERAL,
        ]}
        value={typeof paidBy === 'string' ? paidBy : 'several'}
        onChange={pick}
      />
      {typeof paidBy !== 'string' && (
        <Field label="Who paid what" error={error}>
          <CandidateList people={people}>
            {({ id, label }) => ({
              controls: (
                <PartInput
                  label={`${label} paid`}
                  personId={id}
                  whole={whole}
                  value={paidBy}
                  onChange={(typed) => form.set('paidBy', typed)}
                />
              ),
            })}
          </CandidateList>
          <Remainder problem={readParts(paidBy, whole).problem} error={error} />
        </Field>
      )}
    </>
  );
}
