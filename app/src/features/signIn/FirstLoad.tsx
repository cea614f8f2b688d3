import { useIsOffline } from '../../session/useIsOffline';
import type { ReactNode } from 'react';
import { useSession } from '../../session/contexts';
import { Loading } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { CallFailed } from '../sync/CallFailed';

/** Between signing in and the first rows, when it is not yet known whether the person is new. */
export function FirstLoad(): ReactNode {
  const session = useSession();
  const isOffline = useIsOffline();
  return (
    <Screen>
      {isOffline ? (
        <CallFailed
          title="Your groups didn’t load"
          error="unavailable"
          retry={() => void session.refresh()}
        />
      ) : (
        <Loading />
      )}
    </Screen>
  );
}
