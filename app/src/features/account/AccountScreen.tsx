import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useGo } from '../../navigation/useGo';
import { Card } from '../../ui/Card';
import { Header } from '../../ui/Header';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { useSignOut } from '../you/useSignOut';

export function AccountScreen(): ReactNode {
  const go = useGo();
  const signOut = useSignOut();
  return (
    <Screen header={<Header title="Account" onBack={go.back} />}>
      <Card>
        <Row title="Sign out" color="bad" leading={<Icon glyph={LogOut} color="bad" />} onPress={signOut} />
      </Card>
    </Screen>
  );
}
