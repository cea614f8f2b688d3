import { randomUUID } from 'node:crypto';
import { alertKinds } from '@friends/core/notifications/alert';
import { editAlertSettings, setGroupAlerts, switchAlertKind } from '@friends/core/notifications/commands';
import { pushTargetEndpoint } from '@friends/core/notifications/endpoints';
import { AlertLevel } from '@friends/core/notifications/rows';
import type { Move, Turn } from './Move';

function choose({ device, groupId, random }: Turn): void {
  const { run } = device.session;
  const isOn = random.chance(0.7);
  random.pick([
    () => run(editAlertSettings, { showsPreviews: isOn }),
    () => run(editAlertSettings, { hasQuietHours: !isOn, zone: 'Europe/Amsterdam' }),
    () => run(switchAlertKind, { kind: random.pick(alertKinds) ?? 'messages', isOn }),
    () => run(setGroupAlerts, { groupId, level: random.pick(AlertLevel.options) ?? 'all' }),
  ])?.();
}

function register({ device }: Turn): void {
  const target = { service: 'expo', platform: 'ios', token: `ExpoPushToken[${randomUUID()}]` } as const;
  void device.client.call(pushTargetEndpoint, { target });
}

export const notificationMoves: Move[] = [
  [3, choose],
  [2, register],
];
