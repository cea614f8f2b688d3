import { isChildToken } from '@friends/core/children/links';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Answer } from '../../session/useAnswer';
import { Button } from '../../ui/Button';
import { Loading } from '../../ui/EmptyState';
import { Text } from '../../ui/Text';
import { radius, space, useTheme } from '../../ui/theme';
import { Icon } from '../../ui/Icon';
import type { Emblem } from '../../ui/Tile';
import { wordError } from '../../wording/errors';
import { HAND_OVER } from '../children/emblems';
import { useChildPreview } from '../children/useChildPreview';
import { PURPOSES } from '../groups/emblems';
import { describeInvite, isDeadLink, useInvitePreview } from './useInvitePreview';

interface InviteCardProps {
  token: string;
  onShown: (token: string) => void;
}

/** Says, above sign-in, which group or child's profile it leads to. */
export function InviteCard({ token, onShown }: InviteCardProps): ReactNode {
  return isChildToken(token) ? <ForChild token={token} /> : <ForGroup token={token} onShown={onShown} />;
}

function ForGroup({ token, onShown }: InviteCardProps): ReactNode {
  const { result, retry } = useInvitePreview(token);
  useEffect(() => {
    if (result?.ok) onShown(token);
  }, [onShown, result, token]);
  if (!result?.ok) return <Unknown result={result} retry={retry} />;
  const preview = result.value;
  return (
    <Known emblem={PURPOSES[preview.purpose]} name={preview.groupName} detail={describeInvite(preview)} />
  );
}

function ForChild({ token }: { token: string }): ReactNode {
  const { result, retry } = useChildPreview(token);
  if (!result?.ok) return <Unknown result={result} retry={retry} />;
  const { name, sentBy } = result.value;
  return (
    <Known emblem={HAND_OVER} name={`For ${name}`} detail={`${sentBy} is handing your profile over to you`} />
  );
}

function Unknown({ result, retry }: Answer<never>): ReactNode {
  const { colors } = useTheme();
  const error = result?.ok === false ? result.error : undefined;
  return (
    <View style={[styles.card, { backgroundColor: colors.sunken }]}>
      {error ? (
        <Text variant="row" centered>
          {wordError(isDeadLink(error) ? 'invite_ended' : error)}
        </Text>
      ) : (
        <Loading />
      )}
      {error && !isDeadLink(error) ? <Button variant="plain" label="Try again" onPress={retry} /> : null}
    </View>
  );
}

function Known({ emblem, name, detail }: { emblem: Emblem; name: string; detail: string }): ReactNode {
  const { fill, ink } = useTheme().tint(emblem.hue);
  return (
    <View style={[styles.card, { backgroundColor: fill }]}>
      <Icon glyph={emblem.icon} hue={emblem.hue} size={32} />
      <Text variant="title" style={[styles.name, { color: ink }]}>
        {name}
      </Text>
      <Text style={{ color: ink }}>{detail}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 148, justifyContent: 'center', padding: space.lg, borderRadius: radius.sheet },
  name: { marginTop: space.md },
});
