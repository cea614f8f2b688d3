import { setStatus } from '@friends/core/people/commands';
import { profileOf, statusOf } from '@friends/core/people/rows';
import { type ReactNode, useState } from 'react';
import { useSession } from '../../session/contexts';
import { useRun, useSave } from '../../session/useRun';
import { Button } from '../../ui/Button';
import { FormFooter } from '../../ui/FormFooter';
import { TextField } from '../../ui/TextField';
import { showToast } from '../../ui/toast';
import { useForm } from '../../ui/useForm';
import { AudiencePicker } from '../friends/AudiencePicker';

export function StatusForm({ close }: { close: () => void }): ReactNode {
  const { view, personId } = useSession();
  const run = useRun();
  const save = useSave();
  const [initial] = useState(() => ({
    text: statusOf(view, personId)?.text ?? '',
    audience: profileOf(view, personId)?.data.statusAudience ?? 'friends',
  }));
  const form = useForm({
    schema: setStatus.input,
    initial,
    onSubmit: (status) => save(setStatus, status) ?? close(),
  });

  function clear(): void {
    close();
    if (run(setStatus, { ...initial, text: '' })) showToast('Status cleared', () => run(setStatus, initial));
  }

  return (
    <>
      <TextField
        label="What are you playing?"
        placeholder="A song, a game or a show"
        autoFocus={!initial.text}
        returnKeyType="done"
        {...form.field('text')}
      />
      <AudiencePicker
        label="Who sees it"
        value={form.values.audience}
        onChange={(audience) => form.set('audience', audience)}
      />
      <FormFooter form={form} label="Save" />
      {initial.text !== '' && <Button variant="plain" label="Clear status" onPress={clear} />}
    </>
  );
}
