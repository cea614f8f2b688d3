import { z } from 'zod';
import { defineEndpoint } from '../api/endpoint';
import { type PersonId, Uuid } from '../ids';
import type { Refusal } from '../refusal';
import { SECOND } from '../time/durations';
import type { Digest } from './digest';
import type { Position, StoredRow, Thread } from './row';
import type { SpaceId } from './space';

export const HEARTBEAT_MS = 25 * SECOND;
export const PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 500;
/** How often a device repeats that it shows a thread, and that its person is typing. */
export const WATCH_REPEAT_MS = 15 * SECOND;
export const TYPING_REPEAT_MS = 3 * SECOND;
/** How many commands a device may have sent without an answer. */
export const MAX_IN_FLIGHT = 100;
/** The largest request or socket message that the server takes. */
export const MAX_REQUEST_BYTES = 1024 * 1024;
/** How many commands a pull may ask after, and how many cursors it may send. */
export const MAX_PULL_ITEMS = 4000;

export const Name = z.string().regex(/^[\w:/.-]{0,200}$/);
export const Space = z.templateLiteral([Uuid, '/', Name]);
export const ThreadAddress = z.object({ space: Space, kind: Name, parent: Name });
const Count = z.int().nonnegative();

export const Envelope = z.object({ id: Uuid, name: Name, input: z.unknown(), at: z.int() });
export type Envelope = z.infer<typeof Envelope>;

export interface Outcome {
  id: string;
  refusal: Refusal | null;
}

/** A point in a space's history. The commit id tells histories apart after a database restore. */
const Version = z.object({ seq: Count, commit: Uuid.nullable() });
export type Version = z.infer<typeof Version>;

const Cursor = Version.extend({ space: Space, floor: Count });
export type Cursor = z.infer<typeof Cursor>;

/** The oldest row that a device holds of a thread that goes back further. */
export type Edge = Thread & Position;

export interface PulledSpace {
  cursor: Cursor;
  /** Drop all that is held of the space first. */
  reset: boolean;
  rows: StoredRow[];
  edges: Edge[];
}

/** What people show of the moment, by their ids. It is in no log and on no disk. Null withdraws one. */
export type LiveValues = Record<string, object | null>;

export interface Pulled {
  /** Every space that the person may read. */
  spaces: PulledSpace[];
  outcomes: Outcome[];
  toolsOff: string[];
  live?: LiveValues;
}

export interface Page {
  /** Newest first. */
  rows: StoredRow[];
  hasOlder: boolean;
}

export interface SpaceChange {
  space: SpaceId;
  from: Version;
  to: Version;
  rows: StoredRow[];
}

/** One commit's changes, with the outcomes of the reader's own commands. */
export interface Frame {
  type: 'frame';
  changes: SpaceChange[];
  outcomes: Outcome[];
}

/** Where the readable spaces stand, so that a lost frame is noticed. */
export interface Heartbeat {
  type: 'heartbeat';
  /** Of all of them, since someone with many friends reads hundreds. */
  digest: Digest;
  /** Of those that another process has just changed. */
  cursors: Cursor[];
  toolsOff: string[];
}

export type ServerMessage =
  | Frame
  | Heartbeat
  /** What the person may read has changed. */
  | { type: 'pull' }
  /** All of them on a new socket, and after that only what changes. */
  | { type: 'live'; isWhole: boolean; values: LiveValues }
  | { type: 'typing'; thread: Thread; person: PersonId };

/** What a device says of the moment. It goes only by socket, and is neither stored nor answered. */
export const Cue = z.union([
  /** The thread that is on screen with the app in front. */
  z.object({ watching: ThreadAddress.nullable() }),
  z.object({ typing: ThreadAddress }),
]);
export type Cue = z.infer<typeof Cue>;

/** How a device sends commands on its socket, or posts them when it has none. */
export const Push = z.object({ commands: z.array(Envelope).min(1).max(MAX_IN_FLIGHT) });

export const pushEndpoint = defineEndpoint('/api/sync/push', Push).answers<null>();

export const PullRequest = z.object({
  cursors: z.array(Cursor).max(MAX_PULL_ITEMS),
  pending: z.array(Uuid).max(MAX_PULL_ITEMS),
  /** For a device without a socket. */
  withLive: z.boolean().optional(),
});
export type PullRequest = z.infer<typeof PullRequest>;
export const pullEndpoint = defineEndpoint('/api/sync/pull', PullRequest).answers<Pulled>();

export const PageRequest = z.object({
  thread: ThreadAddress,
  before: z.object({ sort: Count, id: Name }),
  size: z.int().min(1).max(MAX_PAGE_SIZE).default(PAGE_SIZE),
  /** As the device knows it. If it has changed, the page would not fit what the device holds. */
  floor: Count,
});
export type PageRequest = z.infer<typeof PageRequest>;
export const pageEndpoint = defineEndpoint('/api/sync/page', PageRequest).answers<Page>();

export const SOCKET_PATH = '/api/sync/socket';
