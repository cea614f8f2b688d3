import type { Device } from '../harness/Device';
import type { Random } from '../harness/Random';
import type { TestClock } from '../harness/testClock';
import type { TestServer } from '../harness/testServer';

export interface Turn {
  random: Random;
  server: TestServer;
  clock: TestClock;
  /** Whose turn it is. */
  device: Device;
  /** Any device, the same one included. */
  other: Device;
  /** A group that the device believes itself to be in. */
  groupId: string;
}

/** Something a person or the world may do. It may well be refused. */
export type Move = [weight: number, make: (turn: Turn) => unknown];
