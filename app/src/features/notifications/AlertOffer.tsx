import Bell from 'lucide-react-native/icons/bell';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useGo } from '../../navigation/useGo';
import { useSignal } from '../../session/useLive';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { space, themedStyles } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import { useDeviceAlerts } from './AlertsProvider';

/** Offers notifications once, at a moment when an answer is expected. */
export function AlertOffer(): ReactNode {
  const styles = useStyles();
  const go = useGo();
  const alerts = useDeviceAlerts();
  if (!useSignal(alerts.isWorthOffering)) return null;

  async function accept(): Promise<void> {
    if (alerts.state.peek() === 'needsInstall') return go.to('Notifications');
    await alerts.turnOn();
    showToast(
      alerts.state.peek() === 'on' ? 'Notifications are on' : 'Not on yet. See Notifications in Settings.',
    );
  }

  return (
    <View style={styles.offer}>
      <Icon glyph={Bell} size={18} color="accentText" />
      <Text style={styles.words}>Get notified when friends reply</Text>
      <Button variant="plain" label="Turn on" onPress={() => void accept()} />
      <IconButton variant="quiet" label="No notifications" icon={X} onPress={() => void alerts.turnOff()} />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  offer: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: space.gutter,
    paddingEnd: space.xs,
    backgroundColor: colors.softAccent,
  },
  words: { flex: 1, paddingStart: space.sm, paddingVertical: space.xs },
}));
