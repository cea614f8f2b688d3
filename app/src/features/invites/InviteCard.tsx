import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { Loading } from '../../ui/EmptyState';
import { Text } from '../../ui/Text';
import { radius, space, useTheme } from '../../ui/theme';
import { Icon } from '../../ui/Icon';
import { wordError } from '../../wording/errors';
import { PURPOSES } from '../groups/emblems';
import { describeInvite, isDeadLink, useInvitePreview } from './useInvitePreview';

/** Says, above sign-in, which group it leads to. */
export function InviteCard({
  token,
  onShown,
}: {
  token: string;
  onShown: (token: string) => void;
}): ReactNode {
  const { colors, tint } = useTheme();
  const { result, retry } = useInvitePreview(token);
  useEffect(() => {
    if (result?.ok) onShown(token);
  }, [onShown, result, token]);

  if (!result?.ok)
    return (
      <View style={[styles.card, { backgroundColor: colors.sunken }]}>
        {result ? (
          <Text variant="row" centered>
            {wordError(isDeadLink(result.error) ? 'invite_ended' : result.error)}
          </Text>
        ) : (
          <Loading />
        )}
        {result && !isDeadLink(result.error) && <Button variant="plain" label="Try again" onPress={retry} />}
      </View>
    );

  const { icon, hue } = PURPOSES[result.value.purpose];
  const { fill, ink } = tint(hue);
  return (
    <View style={[styles.card, { backgroundColor: fill }]}>
      <Icon glyph={icon} hue={hue} size={32} />
      <Text variant="title" style={[styles.name, { color: ink }]}>
        {result.value.groupName}
      </Text>
      <Text style={{ color: ink }}>{describeInvite(result.value)}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 148, justifyContent: 'center', padding: space.lg, borderRadius: radius.sheet },
  name: { marginTop: space.md },
});
