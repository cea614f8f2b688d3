import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Missing } from '../../navigation/Missing';
import type { ScreenProps } from '../../navigation/routes';
import { useGo } from '../../navigation/useGo';
import { useDevice } from '../../session/contexts';
import { useCopy } from '../../session/useCopy';
import { useDates } from '../../session/useDates';
import { useLive } from '../../session/useLive';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState, Loading } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { SwitchRow } from '../../ui/SwitchRow';
import { QrCode } from '../../ui/QrCode';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { type OfGroup, useGroup, useMayInvite } from '../groups/useGroups';
import { CallFailed } from '../sync/CallFailed';
import { type InviteLink, useInviteLink } from './useInviteLink';

const EMBLEMS = [{ icon: UserPlus, hue: 'amber' }] as const;

export function InviteScreen({ route }: ScreenProps<'Invite'>): ReactNode {
  const go = useGo();
  const group = useGroup(route.params.groupId);
  if (!group) return <Missing what="group" groupId={route.params.groupId} />;
  return (
    <Screen header={<Header title="Invite people" subtitle={group.data.name} onBack={go.back} />}>
      <InviteWhenPossible group={group} />
    </Screen>
  );
}

function InviteWhenPossible({ group }: OfGroup): ReactNode {
  const mayInvite = useMayInvite(group.id);
  const isOffline = useLive(({ connection }) => connection.value === 'offline', []);
  if (!mayInvite)
    return (
      <EmptyState
        emblems={EMBLEMS}
        title="Only admins can invite"
        body="Ask an admin of this group for a link."
      />
    );
  if (isOffline)
    return (
      <EmptyState
        emblems={EMBLEMS}
        title="Inviting needs a connection"
        body="The link will appear here when you are back online."
      />
    );
  // The server can't sign a link to a group that it has not yet heard of.
  return group.pending ? <Loading /> : <Invitation group={group} />;
}

function Invitation({ group }: OfGroup): ReactNode {
  const [withHistory, setWithHistory] = useState(false);
  const mayShareHistory = useMayInvite(group.id, true);
  const { result, retry } = useInviteLink(group.id, withHistory && mayShareHistory);
  return (
    <>
      {mayShareHistory && (
        <Card>
          <SwitchRow
            title="Include earlier chat"
            detail="Lets them read what was said before"
            isOn={withHistory}
            onChange={setWithHistory}
          />
        </Card>
      )}
      {!result && <Loading />}
      {result?.ok === false && <CallFailed title="Couldn’t get a link" error={result.error} retry={retry} />}
      {result?.ok && <LinkToShare {...result.value} group={group} />}
    </>
  );
}

function LinkToShare({ link, expiresAt, group }: InviteLink & OfGroup): ReactNode {
  const device = useDevice();
  const dates = useDates();
  const copy = useCopy();
  const who = group.data.needsApproval ? 'Anyone with it can ask to join' : 'Anyone with it can join';
  return (
    <>
      <Card padded>
        <View style={styles.code}>
          <QrCode text={link} label="QR code of the invite link" />
          <Text variant="row" centered>
            Scan the code or send the link
          </Text>
          <Text variant="detail" color="muted" centered>{`${who} · Ends ${dates.day(expiresAt)}`}</Text>
        </View>
        <Text variant="detail" color="muted" centered selectable>
          {link}
        </Text>
      </Card>
      <Button label="Copy link" icon={Copy} onPress={() => copy(link)} />
      {device.shareText && (
        <Button
          variant="secondary"
          label="Share"
          icon={Share2}
          onPress={() => void device.shareText?.(`Join ${group.data.name}: ${link}`)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ code: { alignItems: 'center', gap: space.sm } });
