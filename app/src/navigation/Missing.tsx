import Compass from 'lucide-react-native/icons/compass';
import { type ReactNode, useEffect, useState } from 'react';
import { useSession } from '../session/contexts';
import { useLive } from '../session/useLive';
import { Button } from '../ui/Button';
import { EmptyState, Loading } from '../ui/EmptyState';
import { Header } from '../ui/Header';
import { Screen } from '../ui/Screen';
import { useGo } from './useGo';

/** In place of a screen whose row is not on the device. It catches up first, as the row may be new. */
export function Missing({ what }: { what: string }): ReactNode {
  const session = useSession();
  const go = useGo();
  const [hasRefreshed, setHasRefreshed] = useState(false);
  const mayBeBehind = useLive(
    ({ isLoaded, connection }) => !isLoaded.value || connection.value === 'offline',
    [],
  );
  useEffect(() => {
    void session.refresh().then(() => setHasRefreshed(true));
  }, [session]);

  if (!hasRefreshed)
    return (
      <Screen header={<Header title="Opening…" onBack={go.back} />}>
        <Loading />
      </Screen>
    );
  return (
    <DeadEnd
      title={`This ${what} isn’t available`}
      body={
        mayBeBehind
          ? 'It isn’t on this device. If it is new, it will open when you are back online.'
          : 'It may have been deleted, or you may not be in the group. A member can send you an invite.'
      }
    />
  );
}

export function NotFoundScreen(): ReactNode {
  return <DeadEnd title="There is nothing at this address" body="Check that the whole link was copied." />;
}

function DeadEnd({ title, body }: { title: string; body: string }): ReactNode {
  const go = useGo();
  return (
    <Screen header={<Header title="Not found" onBack={go.back} />}>
      <EmptyState emblems={[{ icon: Compass, hue: 'amber' }]} title={title} body={body}>
        <Button label="Go to Home" onPress={() => go.toTab('Home')} />
      </EmptyState>
    </Screen>
  );
}
