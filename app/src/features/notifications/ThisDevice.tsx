import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useDevice } from '../../session/contexts';
import { useSignal } from '../../session/useLive';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Chevron, Row } from '../../ui/Row';
import { SwitchRow } from '../../ui/SwitchRow';
import { useDeviceAlerts } from './AlertsProvider';
import type { DeviceAlertState } from './DeviceAlerts';

const OBSTACLES: Partial<Record<DeviceAlertState, { title: string; detail: string }>> = {
  unsupported: {
    title: 'Not available on this device',
    detail: Platform.select({
      web: 'Use an up-to-date browser, outside a private window, at an https:// address.',
      default: 'This app was built without notifications. Ask whoever runs your server.',
    }),
  },
  needsInstall: {
    title: 'Add this app to your Home Screen first',
    detail: 'Tap Share, then Add to Home Screen. Open the app from there and turn notifications on.',
  },
  blocked: {
    title: 'Blocked on this device',
    detail: Platform.select({
      web: 'Allow notifications in this site’s settings, beside your browser’s address bar.',
      default: 'Open your phone’s settings and allow notifications.',
    }),
  },
};

export function ThisDevice(): ReactNode {
  const { push } = useDevice();
  const alerts = useDeviceAlerts();
  const state = useSignal(alerts.state);
  const obstacle = OBSTACLES[state];
  const openSettings = state === 'blocked' ? push?.openSettings : undefined;
  return (
    <Card>
      {obstacle ? (
        <Row
          {...obstacle}
          leading={<Icon glyph={BellOff} />}
          trailing={openSettings && <Chevron />}
          onPress={openSettings}
        />
      ) : (
        <SwitchRow
          title="Notify on this device"
          detail={state === 'unreached' ? 'Couldn’t connect yet. The app will try again.' : undefined}
          leading={<Icon glyph={Bell} />}
          isOn={state === 'on' || state === 'unreached'}
          onChange={(isOn) => void (isOn ? alerts.turnOn() : alerts.turnOff())}
        />
      )}
    </Card>
  );
}
