import Link from 'lucide-react-native/icons/link';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useGo } from '../../navigation/useGo';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { TitleHeader } from '../../ui/Header';
import { Chevron, Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { Tile } from '../../ui/Tile';
import { useEnterInvite } from '../invites/useEnterInvite';
import { AvatarButton } from './AvatarButton';
import { useChangeAvatar, useChangeName, useMe } from './useMe';

export function YouScreen(): ReactNode {
  const go = useGo();
  const me = useMe();
  const changeName = useChangeName();
  const changeAvatar = useChangeAvatar();
  const enterInvite = useEnterInvite();
  return (
    <Screen header={<TitleHeader title="You" />}>
      <View style={styles.profile}>
        <AvatarButton person={me} onPress={changeAvatar} />
        <Text variant="title" centered style={styles.name}>
          {me.name}
        </Text>
        <Chip label="Change name" icon={Pencil} onPress={changeName} />
      </View>
      <Card>
        <Row
          title="Create a group"
          leading={<Tile emblem={{ icon: Plus, hue: 'green' }} />}
          trailing={<Chevron />}
          onPress={() => go.to('NewGroup')}
        />
        <Row
          title="Join with an invite"
          leading={<Tile emblem={{ icon: Link, hue: 'violet' }} />}
          trailing={<Chevron />}
          onPress={enterInvite}
        />
      </Card>
      <Card>
        <Row
          title="Settings"
          detail="Theme and account"
          leading={<Tile emblem={{ icon: Settings, hue: 'blue' }} />}
          trailing={<Chevron />}
          onPress={() => go.to('Settings')}
        />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  profile: { alignItems: 'center', gap: space.sm },
  name: { alignSelf: 'stretch' },
});
