import type { Channel } from '@friends/core/signIn/endpoints';
import type { ReactNode } from 'react';
import type { ValueFieldProps } from '../../ui/Field';
import { type InputOptions, TextField } from '../../ui/TextField';

const INPUTS = {
  email: { label: 'E-mail address', inputMode: 'email', autoComplete: 'email' },
  phone: { label: 'Phone number', inputMode: 'tel', autoComplete: 'tel' },
} as const;

type AddressFieldProps = { channel: Channel } & Omit<ValueFieldProps, 'label'> & InputOptions;

/** Where a code is to be sent. */
export function AddressField({ channel, ...field }: AddressFieldProps): ReactNode {
  return (
    <TextField
      key={channel}
      {...INPUTS[channel]}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="send"
      {...field}
    />
  );
}
