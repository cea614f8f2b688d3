import type { ApiError, Result } from '@friends/core/api/endpoint';
import type { FileId } from '@friends/core/sync/files';
import type { Clock } from '@friends/core/time/clock';

/** Keys from `from` up to but not including `to`. Keys are ASCII and ordered by character code. */
export interface KeyRange {
  from: string;
  to: string;
}

export interface StoreTransaction {
  get(key: string): Promise<string | undefined>;
  /** The values in a range, in key order. */
  values(range: KeyRange): Promise<string[]>;
  /** The values of a range's last `limit` keys, last first. */
  lastValues(range: KeyRange, limit: number): Promise<string[]>;
  put(entries: readonly (readonly [key: string, value: string])[]): Promise<void>;
  delete(key: string): Promise<void>;
  deleteRange(range: KeyRange): Promise<void>;
}

/** Ordered keys and values on the device's disk: SQLite on phones, IndexedDB in browsers. */
export interface DeviceStore {
  /**
   * All or nothing, one at a time, in the order asked. `work` may await only `tx`, since IndexedDB
   * commits as soon as it is left idle.
   */
  transact<Value>(work: (tx: StoreTransaction) => Promise<Value>): Promise<Value>;
}

export interface SocketListener {
  onOpen(): void;
  onMessage(text: string): void;
  /** Also when it never opened. */
  onClose(): void;
}

export interface Socket {
  send(text: string): void;
  close(): void;
}

/** The way to the server. Paths start with `/`. A token goes out as `Authorization: Bearer`. */
export interface Network {
  /** Posts JSON. Resolves with any status; rejects when no JSON answer came, or none in time. */
  post(path: string, body: unknown, token: string | null): Promise<{ status: number; body: unknown }>;
  connect(path: string, token: string | null, listener: SocketListener): Socket;
}

/** The phone's secure store. */
export interface TokenVault {
  read(): Promise<string | null>;
  write(token: string | null): Promise<void>;
}

export interface Transfer {
  id: FileId;
  headers: Record<string, string>;
  /** No attempt has been made, so there is no need to ask the server how far it came. */
  isFirst: boolean;
  onProgress(sent: number): void;
  /** Without an error, the server has the whole file. */
  onEnd(error?: ApiError): void;
}

/** The device's own copies of files that are on their way, and the means to send them. */
export interface FilePort {
  readonly serverUrl: string;
  /** Copies what the uri holds to where it outlasts a restart, and gives its size. */
  keep(id: FileId, uri: string, maxBytes: number): Promise<Result<number>>;
  /** Undefined if there is no copy. */
  uriOf(id: FileId): Promise<string | undefined>;
  drop(id: FileId): Promise<void>;
  /** Sends what the server still lacks of a copy. Returns how to stop, after which nothing is reported. */
  send(transfer: Transfer): () => void;
  /** Where tabs share the copies: runs `work`, unless another tab is at work on this file. */
  unlessBusy?(id: FileId, work: () => Promise<void>): Promise<void>;
}

export interface ClientPorts {
  files: FilePort;
  store: DeviceStore;
  network: Network;
  /** Absent in browsers, where the token is in a cookie that scripts can't read. */
  vault?: TokenVault;
  clock: Clock;
  /** A random lower-case UUID. */
  newId(): string;
  /** How the device is listed to its owner, such as "iPhone". */
  deviceName: string;
}
