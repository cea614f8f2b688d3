import type { Point } from '@friends/core/places/geo';

export type LocationPermission = 'granted' | 'unasked' | 'blocked';

export interface Fix extends Point {
  /** How many metres it may be off. */
  accuracy: number;
  /** When it was taken, by the device's clock. */
  at: number;
}

export interface LocationServices {
  permission(): Promise<LocationPermission>;
  /** Shows the system's question. */
  ask(): Promise<LocationPermission>;
  /** Tells where the device is, now and as it moves, while the app is in front. Returns how to stop. */
  watch(listener: (fix: Fix) => void): () => void;
  /** The system's page for allowing it. */
  openSettings?(): void;
}
