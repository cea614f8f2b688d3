import type { ClientPorts } from '@friends/client/ports';
import type { Fix } from '@friends/core/nearby/fixes';
import type { Period } from '@friends/core/nearby/rows';
import type { ReadonlySignal } from '@preact/signals-core';

export type LocationPermission = 'granted' | 'unasked' | 'blocked';

/** The local value that tells code without a screen when to report. It holds a `Duty` as JSON. */
export const DUTY = 'locationDuty';

export interface Duty extends Period {
  deviceKey: string;
}

interface BackgroundLocation {
  /** Starts passing on the system's points for as long as the stored `Duty` says. */
  receive(ports: ClientPorts): void;
  /** Switch it on only with the app in front. Never rejects. */
  setRunning(isRunning: boolean): Promise<void>;
  /** Without this, the system doesn't start the app again once it has ended it. */
  readonly isAllowedAlways: ReadonlySignal<boolean>;
  askForAlways(): Promise<void>;
}

export interface LocationServices {
  /** Undefined until the first `check`. */
  readonly permission: ReadonlySignal<LocationPermission | undefined>;
  /** Reads the permission anew, since the person may have changed it elsewhere. */
  check(): Promise<void>;
  /** Shows the system's question. */
  ask(): Promise<LocationPermission>;
  /** Tells where the device is, now and as it moves, while the app is in front. Returns how to stop. */
  watch(listener: (fix: Fix) => void): () => void;
  /** The system's page for allowing it. */
  openSettings?(): void;
  background?: BackgroundLocation;
}
