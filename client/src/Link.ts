import { HEARTBEAT_MS, type ServerMessage } from '@friends/core/sync/wire';
import type { Clock } from '@friends/core/time/clock';
import { SECOND } from '@friends/core/time/durations';
import type { Socket, SocketListener } from './ports';

const ANSWER_MS = 10 * SECOND;
const SILENCE_MS = 2 * HEARTBEAT_MS + ANSWER_MS;
const FIRST_RETRY_MS = 500;
/** With the wait for an answer, a device without a socket tries, and so polls, at least every 30 s. */
const LAST_RETRY_MS = 20 * SECOND;

interface LinkListener {
  onOpen(): void;
  onMessage(message: ServerMessage): void;
  /** After a lost socket, and after each failed try. */
  onDown(): void;
}

/** A socket that reconnects by itself, and gives up on one that has gone silent. */
export class Link {
  isOpen = false;
  private socket: Socket | undefined;
  private failures = 0;
  private awaitsAnswer = false;
  private cancelTimer: (() => void) | undefined;

  constructor(
    private readonly dial: (listener: SocketListener) => Socket,
    private readonly clock: Clock,
    private readonly listener: LinkListener,
  ) {}

  /** Does nothing while there is a socket. */
  connect(): void {
    if (this.socket) return;
    const socket = this.dial({
      onOpen: () => {
        if (this.socket !== socket) return;
        this.isOpen = true;
        this.heard();
        this.listener.onOpen();
      },
      onMessage: (text) => {
        if (this.socket !== socket) return;
        const message: ServerMessage = JSON.parse(text);
        // These come even from a server that can't answer a pull or a push.
        if (message.type !== 'live') {
          this.failures = 0;
          this.heard();
        }
        this.listener.onMessage(message);
      },
      onClose: () => {
        if (this.socket === socket) this.drop();
      },
    });
    this.socket = socket;
    this.setTimer(ANSWER_MS, () => this.drop());
  }

  send(text: string): void {
    this.socket?.send(text);
    if (!this.awaitsAnswer) this.setTimer(ANSWER_MS, () => this.drop());
    this.awaitsAnswer = true;
  }

  /** For what gets no answer, and may be lost. */
  mention(text: string): void {
    if (this.isOpen) this.socket?.send(text);
  }

  /** Gives up on this socket and tries another later. */
  drop(): void {
    this.close();
    // Spread out, so that a restarted server does not get every device at once.
    const wait = Math.min(FIRST_RETRY_MS * 2 ** this.failures++, LAST_RETRY_MS) * (0.5 + Math.random() / 2);
    this.setTimer(wait, () => this.connect());
    this.listener.onDown();
  }

  close(): void {
    const { socket } = this;
    this.socket = undefined;
    this.isOpen = false;
    this.cancelTimer?.();
    socket?.close();
  }

  private heard(): void {
    this.awaitsAnswer = false;
    this.setTimer(SILENCE_MS, () => this.drop());
  }

  private setTimer(ms: number, run: () => void): void {
    this.cancelTimer?.();
    this.cancelTimer = this.clock.after(ms, run);
  }
}
