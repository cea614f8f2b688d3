import { addChild, addChildToGroup, editChild } from '@friends/core/children/commands';
import { ChildDetails } from '@friends/core/children/rows';
import { PersonId } from '@friends/core/ids';
import { type ReactNode, useState } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { useGo } from '../../navigation/useGo';
import { useScreenForm } from '../../navigation/useScreenForm';
import { useClient } from '../../session/contexts';
import { useRun, useSave } from '../../session/useRun';
import { FormFooter } from '../../ui/FormFooter';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { changedFields } from '../../ui/useForm';
import { BirthdayField, birthdayField } from '../friends/BirthdayField';
import { MissingChild } from './MissingChild';
import { useChild } from './useChildren';

const BLANK: ChildDetails = { name: '', birthday: null };

export function NewChildScreen({ route }: ScreenProps<'NewChild'>): ReactNode {
  const client = useClient();
  const go = useGo();
  const save = useSave();
  const run = useRun();
  const [childId] = useState(() => PersonId.parse(client.newId()));

  function moveOn(): void {
    const groupId = route.params?.groupId;
    if (groupId && run(addChildToGroup, { groupId, childId })) go.back();
    else go.onTo('Child', { childId });
  }

  return (
    <ChildForm
      title="Add a child"
      submitLabel="Add child"
      initial={BLANK}
      save={(details) => save(addChild, { childId, ...details })}
      onSaved={moveOn}
    />
  );
}

export function EditChildScreen({ route }: ScreenProps<'EditChild'>): ReactNode {
  const go = useGo();
  const save = useSave();
  const child = useChild(route.params.childId);
  if (!child) return <MissingChild />;
  const { personId: childId, name, birthday } = child.data;
  return (
    <ChildForm
      title="Edit profile"
      submitLabel="Save"
      initial={{ name, birthday }}
      save={(after, before) => save(editChild, { childId, changes: changedFields(before, after) })}
      onSaved={go.back}
    />
  );
}

interface ChildFormProps {
  title: string;
  submitLabel: string;
  initial: ChildDetails;
  /** Returns words for what went wrong, if anything did. */
  save: (after: ChildDetails, before: ChildDetails) => string | undefined;
  onSaved: () => void;
}

function ChildForm({ title, submitLabel, initial, save, onSaved }: ChildFormProps): ReactNode {
  const go = useGo();
  // As the form opened, so that it doesn't undo what another guardian changes meanwhile.
  const [before] = useState(initial);
  const form = useScreenForm({
    schema: ChildDetails,
    initial: before,
    save: (details) => save(details, before),
    onSaved,
  });

  return (
    <Screen
      header={<Header title={title} onBack={go.back} />}
      footer={<FormFooter form={form} label={submitLabel} />}
    >
      <TextField
        label="Child’s name"
        {...form.field('name')}
        autoFocus={!before.name}
        autoComplete="off"
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
      <BirthdayField {...birthdayField(form)} />
      <Text variant="detail" color="muted">
        The birthday is optional, and only guardians see it. People in the child’s groups see the name and
        photo.
      </Text>
    </Screen>
  );
}
