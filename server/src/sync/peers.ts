import type { PoolClient } from 'pg';
import { CUE_CHANNEL, type CueRelay } from './CueRelay';
import type { Engine } from './Engine';
import { LIVE_CHANNEL, type LiveRelay } from './LiveRelay';
import type { Sockets } from './Sockets';
import { type Connection, prepared } from './sql';

const CHANNEL = 'sync';
// A notification holds at most 8,000 bytes.
const IDS_PER_NOTIFICATION = 200;

const notify = prepared('notify', `select pg_notify('${CHANNEL}', unnest($1::text[]))`);

const selectConcerned = prepared<{ person: string }>(
  'selectConcerned',
  `select person from readers where person = any($1) and home = any($2)
   union (select unnest($1) intersect select unnest($2))`,
);

/** Tells other server processes which homes changed, whose access did, or which devices were revoked. */
export async function tellPeers({ processId }: Engine, connection: Connection, ids: string[]): Promise<void> {
  const left = [...new Set(ids)];
  const payloads: string[] = [];
  while (left.length > 0) payloads.push([processId, ...left.splice(0, IDS_PER_NOTIFICATION)].join(' '));
  if (payloads.length > 0) await notify(connection, payloads);
}

/** Answers another process's news with an early heartbeat, which makes the devices concerned pull. */
export class PeerListener {
  private connection: PoolClient | undefined;

  constructor(
    private readonly engine: Engine,
    private readonly sockets: Sockets,
    private readonly cues: CueRelay,
    private readonly live: LiveRelay,
  ) {}

  /** Does nothing while it is listening, so it can be called to recover from a lost connection. */
  async listen(): Promise<void> {
    if (this.connection) return;
    const connection = await this.engine.pool.connect();
    this.connection = connection;
    connection.on('error', () => this.connection === connection && this.close());
    connection.on('notification', ({ channel, payload = '' }) => {
      this.hear(channel, payload).catch((err: unknown) =>
        this.engine.log.warn({ err }, 'News from a peer was lost'),
      );
    });
    await connection
      .query(`listen ${LIVE_CHANNEL}; listen ${CUE_CHANNEL}; listen ${CHANNEL}`)
      .catch((error: unknown) => {
        this.close();
        throw error;
      });
  }

  close(): void {
    this.connection?.release(true);
    this.connection = undefined;
  }

  private async hear(channel: string, payload: string): Promise<void> {
    if (channel === LIVE_CHANNEL) return this.live.review(payload);
    if (channel === CUE_CHANNEL) return this.cues.hearFromPeer(payload);
    if (payload.startsWith(this.engine.processId)) return;
    const ids = payload.split(' ').slice(1);
    this.sockets.cut(new Set(ids));
    const concerned = await selectConcerned(this.engine.pool, this.sockets.people(), ids);
    await this.sockets.heartbeat(
      concerned.map(({ person }) => person),
      ids,
    );
  }
}
