import type { Call } from '@friends/client/types';
import type { PushTarget } from '@friends/core/notifications/endpoints';
import type { ButtonPorts } from './pressButton';

/** `needsInstall`: an iPhone's browser offers notifications only to an app on the Home Screen. */
export type PushPermission = 'granted' | 'unasked' | 'blocked' | 'needsInstall';

export interface PushListener {
  /** An alert was tapped, perhaps before the app had started. */
  onOpen(path: string): void;
  /** An alert's button put a command in the outbox. */
  onQueued(): void;
  /** The device's target has changed. */
  onRenewed(): void;
}

export interface PushServices {
  /** Starts showing alerts and running their buttons. In a browser the service worker does that. */
  receive?(ports: ButtonPorts): void;
  permission(): Promise<PushPermission>;
  /** Shows the system's question. Browsers allow that only straight from a tap. */
  ask(): Promise<PushPermission>;
  /** Rejects while the push service can't be reached. */
  subscribe(call: Call): Promise<PushTarget>;
  unsubscribe?(): Promise<void>;
  /** Returns how to stop. */
  listen(listener: PushListener): () => void;
  /** Takes away the alerts with this tag, or all. Never rejects. */
  clear(tag?: string): Promise<void>;
  /** The system's page for allowing notifications. */
  openSettings?(): void;
}
