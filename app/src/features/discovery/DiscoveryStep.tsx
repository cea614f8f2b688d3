import { setDiscovery } from '@friends/core/people/commands';
import type { Discovery } from '@friends/core/people/rows';
import type { ReactNode } from 'react';
import { useSave } from '../../session/useRun';
import { FormFooter } from '../../ui/FormFooter';
import { useForm } from '../../ui/useForm';
import { StepTitle } from '../signIn/WelcomeFrame';
import { DiscoveryChoice } from './DiscoveryChoice';

const PRESELECTED: { discoverableBy: Discovery } = { discoverableBy: 'contacts' };

export function DiscoveryStep(): ReactNode {
  const save = useSave();
  const form = useForm({
    schema: setDiscovery.input,
    initial: PRESELECTED,
    onSubmit: (input) => save(setDiscovery, input),
  });
  return (
    <>
      <StepTitle
        title="Who can find you?"
        body="If your account has a phone number, people can look it up and ask to be friends. You can change this in Settings."
      />
      <DiscoveryChoice
        value={form.values.discoverableBy}
        onChange={(choice) => form.set('discoverableBy', choice)}
      />
      <FormFooter form={form} label="Continue" />
    </>
  );
}
