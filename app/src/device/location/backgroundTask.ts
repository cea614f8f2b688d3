import { createCall } from '@friends/client/call';
import { readLocalValues } from '@friends/client/LocalValues';
import type { ClientPorts, DeviceStore } from '@friends/client/ports';
import { SIGNED_IN_KEY, StoreKeys } from '@friends/client/storeKeys';
import { PersonId } from '@friends/core/ids';
import { reportFixEndpoint, reportOf, type TimedFix } from '@friends/core/nearby/fixes';
import { MINUTE, SECOND } from '@friends/core/time/durations';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import pLimit from 'p-limit';
import { AppState, Platform } from 'react-native';
import { Pacer } from './Pacer';
import { fixOf } from './phoneFix';
import { DUTY, type Duty } from './services';

const TASK = 'location';
const GAP_MS = 30 * SECOND;

const OPTIONS: Location.LocationTaskOptions = {
  // About 100 m, which Wi-Fi and masts can give without GPS.
  accuracy: Location.Accuracy.Balanced,
  // Android goes by time, and so also says "still here". iOS can only go by distance.
  timeInterval: MINUTE,
  distanceInterval: Platform.OS === 'ios' ? 50 : 0,
  // iOS doesn't resume by itself after such a pause.
  pausesUpdatesAutomatically: false,
  // Without it Android gives a few points an hour. Its words must also hold during timed hiding.
  foregroundService: {
    notificationTitle: 'Location sharing',
    notificationBody: 'Open Nearby to check who sees you, or to hide.',
  },
};

const inTurn = pLimit(1);

export function setRunning(isRunning: boolean): Promise<void> {
  return inTurn(async () => {
    if (isRunning) await Location.startLocationUpdatesAsync(TASK, OPTIONS);
    else if (await Location.hasStartedLocationUpdatesAsync(TASK))
      await Location.stopLocationUpdatesAsync(TASK);
    // It is refused while the phone's location is off, and tried again when the app next comes to the front.
  }).catch(() => undefined);
}

export function receive(ports: ClientPorts): void {
  const pacer = new Pacer(ports.clock, GAP_MS, (fix) => report(ports, fix).catch(() => false));
  defineTask<{ locations?: Location.LocationObject[] } | null>(TASK, async ({ data }) => {
    const newest = data?.locations?.at(-1);
    // In front, the app reports by itself.
    if (newest && AppState.currentState !== 'active')
      await pacer.offer({ ...fixOf(newest), at: newest.timestamp });
  });
}

async function report({ store, network, vault, clock }: ClientPorts, fix: TimedFix): Promise<boolean> {
  const duty = await readDuty(store);
  if (!duty || clock.now() >= duty.to) return setRunning(false).then(() => false);
  if (fix.at < duty.from) return false;
  const call = createCall(
    network,
    { personId: duty.personId, token: (await vault?.read()) ?? null },
    () => void setRunning(false),
  );
  const answer = await call(reportFixEndpoint, reportOf(duty.deviceKey, fix, clock.now()));
  if (answer.ok && !answer.value.isWanted) await setRunning(false);
  return answer.ok;
}

function readDuty(store: DeviceStore): Promise<(Duty & { personId: PersonId }) | undefined> {
  return store.transact(async (tx) => {
    const personId = PersonId.safeParse(await tx.get(SIGNED_IN_KEY)).data;
    const stored = personId && new Map(await readLocalValues(tx, new StoreKeys(personId))).get(DUTY);
    return stored ? { ...JSON.parse(stored), personId } : undefined;
  });
}
