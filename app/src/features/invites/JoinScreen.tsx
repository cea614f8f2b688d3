import { type InvitePreview, joinEndpoint } from '@friends/core/groups/inviteLinks';
import { type Application, applicationOf } from '@friends/core/groups/rows';
import { profileOf } from '@friends/core/people/rows';
import type { DataOf } from '@friends/core/sync/row';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import { type ReactNode, use, useCallback, useEffect, useState } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { useGo } from '../../navigation/useGo';
import { useClient, useSession } from '../../session/contexts';
import { useAnswer } from '../../session/useAnswer';
import { useLive } from '../../session/useLive';
import type { ApiError } from '@friends/core/api/endpoint';
import { Button } from '../../ui/Button';
import { EmptyState, Loading } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { PURPOSES } from '../groups/emblems';
import { useGroup } from '../groups/useGroups';
import { CallFailed } from '../sync/CallFailed';
import { AcceptedInviteContext } from './acceptedInvite';
import { describeInvite, isDeadLink, useInvitePreview } from './useInvitePreview';

interface InviteProps {
  token: string;
  preview: InvitePreview;
}

export function JoinScreen({ route }: ScreenProps<'Join'>): ReactNode {
  const go = useGo();
  const { token } = route.params;
  const { result, retry } = useInvitePreview(token);
  return (
    <Screen header={<Header title="Join a group" onBack={go.back} />}>
      {!result && <Loading />}
      {result?.ok === false && <JoinFailed error={result.error} retry={retry} />}
      {result?.ok && <Invitation token={token} preview={result.value} />}
    </Screen>
  );
}

function Invitation({ token, preview }: InviteProps): ReactNode {
  const go = useGo();
  const { groupId } = preview;
  const [isAccepted, setIsAccepted] = useState(use(AcceptedInviteContext) === token);
  // A name given a moment ago must reach the server before it can let its owner in.
  const isNameSent = useLive(({ view, personId }) => !profileOf(view, personId)?.pending, []);
  const application = useLive(
    ({ view, personId }) => applicationOf(view, groupId, personId)?.data,
    [groupId],
  );
  const isMember = useGroup(groupId) !== undefined;
  useEffect(() => {
    if (isMember) go.onTo('Group', { groupId });
  }, [go, groupId, isMember]);

  if (isAccepted) return isNameSent ? <Joining token={token} application={application} /> : <Loading />;
  if (application && !application.declined) return <Asked {...application} />;
  return (
    <EmptyState
      isLarge
      emblems={[PURPOSES[preview.purpose]]}
      title={preview.groupName}
      body={describeInvite(preview)}
    >
      <Button
        label={preview.needsApproval ? 'Ask to join' : 'Join group'}
        onPress={() => setIsAccepted(true)}
      />
      <Button variant="secondary" label="Not now" onPress={go.back} />
    </EmptyState>
  );
}

function Joining({
  token,
  application,
}: {
  token: string;
  application?: DataOf<typeof Application>;
}): ReactNode {
  const { call } = useClient();
  const session = useSession();
  const { result, retry } = useAnswer(
    useCallback(async () => {
      const joined = await call(joinEndpoint, { token });
      if (joined.ok) await session.refresh();
      return joined;
    }, [call, session, token]),
  );

  if (result && application && (result.ok || isDeadLink(result.error))) return <Asked {...application} />;
  if (result?.ok === false) return <JoinFailed error={result.error} retry={retry} />;
  return <Loading />;
}

function Asked({ groupName, declined }: DataOf<typeof Application>): ReactNode {
  const go = useGo();
  return (
    <EmptyState
      emblems={[{ icon: Hourglass, hue: 'amber' }]}
      title={declined ? 'Your request was declined' : 'Waiting for approval'}
      body={
        declined
          ? `To ask ${groupName} again, you need a new link.`
          : `${groupName} will appear on Home as soon as an admin lets you in.`
      }
    >
      <Button variant="secondary" label="Go to Home" onPress={() => go.toTab('Home')} />
    </EmptyState>
  );
}

function JoinFailed({ error, retry }: { error: ApiError; retry: () => void }): ReactNode {
  const go = useGo();
  if (!isDeadLink(error)) return <CallFailed title="Couldn’t join" error={error} retry={retry} />;
  return (
    <EmptyState
      emblems={[{ icon: Link2Off, hue: 'amber' }]}
      title="This invite has ended"
      body="The link no longer works, or only part of it was copied. Ask for a new one."
    >
      <Button label="Go to Home" onPress={() => go.toTab('Home')} />
    </EmptyState>
  );
}
