import type { Address } from '@friends/core/signIn/endpoints';
import { type ReactNode, useState } from 'react';
import { useDevice } from '../../session/contexts';
import { AddressStep } from './AddressStep';
import { CodeStep } from './CodeStep';

export function SignInSteps({ isInvited }: { isInvited: boolean }): ReactNode {
  const { region } = useDevice().locale;
  const [address, setAddress] = useState<Address>({ channel: 'email', address: '', region });
  const [isCodeSent, setIsCodeSent] = useState(false);

  if (isCodeSent) return <CodeStep address={address} onBack={() => setIsCodeSent(false)} />;
  return (
    <AddressStep
      initial={address}
      isInvited={isInvited}
      onCodeSent={(sentTo) => {
        setAddress(sentTo);
        setIsCodeSent(true);
      }}
    />
  );
}
