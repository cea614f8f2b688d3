import { createGroup } from '@friends/core/groups/groupCommands';
import { Purpose } from '@friends/core/groups/tools';
import { currencyOfRegion } from '@friends/core/money/currency';
import type { ReactNode } from 'react';
import { useDiscardGuard } from '../../navigation/useDiscardGuard';
import { useGo } from '../../navigation/useGo';
import { useClient, useDevice } from '../../session/contexts';
import { useSave } from '../../session/useRun';
import { ChoiceList } from '../../ui/Choice';
import { Field } from '../../ui/Field';
import { FormFooter } from '../../ui/FormFooter';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { TextField } from '../../ui/TextField';
import { Tile } from '../../ui/Tile';
import { useForm } from '../../ui/useForm';
import { PURPOSES } from './emblems';

const NewGroup = createGroup.input.omit({ groupId: true });
const BLANK: { name: string; purpose: Purpose } = { name: '', purpose: 'friends' };

const PURPOSE_OPTIONS = Purpose.options.map((value) => ({
  value,
  label: PURPOSES[value].label,
  detail: PURPOSES[value].detail,
  leading: <Tile emblem={PURPOSES[value]} />,
}));

export function NewGroupScreen(): ReactNode {
  const client = useClient();
  const { region } = useDevice().locale;
  const save = useSave();
  const go = useGo();
  const form = useForm({ schema: NewGroup, initial: BLANK, onSubmit: create });
  const allowLeaving = useDiscardGuard(form.values.name !== '');

  function create(values: typeof BLANK): string | void {
    const groupId = client.newId();
    const failure = save(createGroup, { groupId, ...values, currency: currencyOfRegion(region) });
    if (failure) return failure;
    allowLeaving();
    go.onTo('Group', { groupId });
  }

  return (
    <Screen
      header={<Header title="New group" onBack={go.back} />}
      footer={<FormFooter form={form} label="Create group" />}
    >
      <TextField
        label="Group name"
        {...form.field('name')}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
      <Field label="What is it for?">
        <ChoiceList
          label="What is it for?"
          options={PURPOSE_OPTIONS}
          value={form.values.purpose}
          onChange={(purpose) => form.set('purpose', purpose)}
        />
      </Field>
    </Screen>
  );
}
