import type { Session } from '@friends/client/types';
import { groupOf } from '@friends/core/groups/rows';
import type { Tool } from '@friends/core/groups/tools';
import { shownTools } from '@friends/core/groups/views';
import { isPairHome } from '@friends/core/homes';
import Compass from 'lucide-react-native/icons/compass';
import { type ReactNode, useEffect, useState } from 'react';
import { useSession } from '../session/contexts';
import { useLive } from '../session/useLive';
import { Button } from '../ui/Button';
import { EmptyState, Loading } from '../ui/EmptyState';
import { Header } from '../ui/Header';
import { Screen } from '../ui/Screen';
import { useGo } from './useGo';

interface Sought {
  /** The home that it would be in. */
  groupId?: string;
  tool?: Tool;
  /** The likely reason, for what is in no group. */
  why?: string;
}

function whyMissing(session: Session, { groupId, tool, why = 'It may have been deleted.' }: Sought): string {
  const { view, personId, toolsOff, isLoaded, connection } = session;
  const isOfGroup = groupId !== undefined && groupId !== personId && !isPairHome(groupId);
  const group = isOfGroup ? groupOf(view, groupId) : undefined;
  if (group?.data.deleted) return `${group.data.name} was deleted. An admin can restore it from Home.`;
  if (group && tool && !shownTools(group, toolsOff.value).includes(tool))
    return `This tool is switched off for ${group.data.name}. Nothing in it was deleted.`;
  if (!isLoaded.value || connection.value === 'offline')
    return 'It isn’t on this device. If it is new, it will open when you are back online.';
  return isOfGroup && !group
    ? 'You aren’t in this group, or no longer. Ask one of its admins for an invite.'
    : why;
}

/** In place of a screen whose row is not on the device. It catches up first, as the row may be new. */
export function Missing({ what, groupId, tool, why }: Sought & { what: string }): ReactNode {
  const session = useSession();
  const go = useGo();
  const [hasRefreshed, setHasRefreshed] = useState(false);
  const reason = useLive((live) => whyMissing(live, { groupId, tool, why }), [groupId, tool, why]);
  useEffect(() => {
    void session.refresh().then(() => setHasRefreshed(true));
  }, [session]);

  if (!hasRefreshed)
    return (
      <Screen header={<Header title="Opening…" onBack={go.back} />}>
        <Loading />
      </Screen>
    );
  return <DeadEnd title={`This ${what} isn’t available`} body={reason} />;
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
