import { setName } from '@friends/core/people/commands';
import type { ReactNode } from 'react';
import { useSave } from '../../session/useRun';
import { Button } from '../../ui/Button';
import { ErrorText } from '../../ui/Field';
import { TextField } from '../../ui/TextField';
import { useForm } from '../../ui/useForm';
import { StepTitle } from './WelcomeFrame';

export function NameStep(): ReactNode {
  const save = useSave();
  const form = useForm({
    schema: setName.input,
    initial: { name: '' },
    onSubmit: (input) => save(setName, input),
  });
  return (
    <>
      <StepTitle
        title="What do friends call you?"
        body="People in your groups see this name, and never your e-mail address or number."
      />
      <TextField
        label="Your name"
        {...form.field('name')}
        autoFocus
        autoComplete="given-name"
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
      <ErrorText error={form.failure} />
      <Button label="Continue" onPress={form.submit} />
    </>
  );
}
