import { setAvatar, setName } from '@friends/core/people/commands';
import { type ReactNode, useState } from 'react';
import { useSave } from '../../session/useRun';
import { FormFooter } from '../../ui/FormFooter';
import { TextField } from '../../ui/TextField';
import { useForm } from '../../ui/useForm';
import { useMedia } from '../media/MediaProvider';
import type { NewPicture } from '../media/preparePicture';
import { AvatarField } from './AvatarField';
import { StepTitle } from './WelcomeFrame';

export function NameStep({ onNaming }: { onNaming: () => void }): ReactNode {
  const save = useSave();
  const { preparer } = useMedia();
  const [avatar, setPicture] = useState<NewPicture>();
  const form = useForm({
    schema: setName.input,
    initial: { name: '' },
    onSubmit(input) {
      onNaming();
      const failure = save(setName, input) ?? (avatar && save(setAvatar, { avatar }));
      if (avatar && !failure) preparer.start(avatar);
      return failure;
    },
  });
  return (
    <>
      <StepTitle
        title="What do friends call you?"
        body="People in your groups see this name, and never your e-mail address or number."
      />
      <AvatarField name={form.field('name').value} avatar={avatar} onChange={setPicture} />
      <TextField
        label="Your name"
        {...form.field('name')}
        autoFocus
        autoComplete="given-name"
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
      <FormFooter form={form} label="Continue" />
    </>
  );
}
