import { profileOf } from '@friends/core/people/rows';
import { type ReactNode, useState } from 'react';
import { Navigation } from '../../navigation/Navigation';
import { useSession } from '../../session/contexts';
import { useLive, useSignal } from '../../session/useLive';
import { DiscoveryStep } from '../discovery/DiscoveryStep';
import { ChildLockGate } from '../kids/lock/ChildLockGate';
import { MediaProvider } from '../media/MediaProvider';
import { FirstLoad } from './FirstLoad';
import { NameStep } from './NameStep';
import { WelcomeFrame } from './WelcomeFrame';

export function SignedInApp({
  invite,
  openingLink,
}: {
  invite: ReactNode;
  openingLink: string | null;
}): ReactNode {
  return (
    <MediaProvider>
      <Onboarding invite={invite}>
        <ChildLockGate>{(link) => <Navigation openingLink={link ?? openingLink} />}</ChildLockGate>
      </Onboarding>
    </MediaProvider>
  );
}

function Onboarding({ invite, children }: { invite: ReactNode; children: ReactNode }): ReactNode {
  const isLoaded = useSignal(useSession().isLoaded);
  const hasName = useLive(({ view, personId }) => profileOf(view, personId) !== undefined, []);
  const hasChosen = useLive(
    ({ view, personId }) => Boolean(profileOf(view, personId)?.data.discoverableBy),
    [],
  );
  // Only someone who has just given their name is asked. Anyone else who never chose has the safe choice.
  const [isNew, setIsNew] = useState(false);
  if (hasName && (hasChosen || !isNew)) return children;
  if (!isLoaded) return <FirstLoad />;
  return (
    <WelcomeFrame invite={invite}>
      {hasName ? <DiscoveryStep /> : <NameStep onNaming={() => setIsNew(true)} />}
    </WelcomeFrame>
  );
}
