import { randomUUID } from 'node:crypto';
import type { Writable } from 'node:stream';
import { model as productModel } from '@friends/core/features';
import type { Model } from '@friends/core/sync/model';
import type { Clock } from '@friends/core/time/clock';
import type { FastifyInstance } from 'fastify';
import type { Pool } from 'pg';
import { checkSecret } from './database/checkSecret';
import { connectDatabase } from './database/connect';
import { serveInvites } from './groups/routes';
import { createHttp } from './http/createHttp';
import { startJobs } from './jobs/startJobs';
import { deriveKey } from './keys';
import type { Settings } from './settings';
import type { CodeSender } from './signIn/CodeSender';
import { createDevices } from './signIn/devices';
import { serveSignIn } from './signIn/routes';
import { RowCache } from './sync/RowCache';
import { Sealer } from './sync/Sealer';
import { serveSync } from './sync/serveSync';

const CLOSING_GRACE_MS = 1000;

export interface Ports {
  clock: Clock;
  codeSender: CodeSender;
  /** Standard output unless given. */
  logStream?: Writable;
}

export interface Server {
  /** An entry point adds the web app to it before `listen`. */
  http: FastifyInstance;
  pool: Pool;
  /** Resolves with the origin. */
  listen(): Promise<string>;
  close(): Promise<void>;
}

export async function createServer(
  settings: Settings,
  ports: Ports,
  model: Model = productModel,
): Promise<Server> {
  const { clock, codeSender } = ports;
  const http = await createHttp(settings, ports.logStream);
  const { pool, db } = await connectDatabase(settings.databaseUrl, http.log);
  try {
    await checkSecret(db, settings.secret);
    const sealer = new Sealer(deriveKey(settings.secret, 'thread keys'));
    const engine = {
      pool,
      model,
      sealer,
      cache: new RowCache(),
      clock,
      log: http.log,
      processId: randomUUID(),
    };
    const devices = createDevices({ db, secret: settings.secret, clock });
    const committer = serveSync(http, engine, devices);
    const services = { settings, db, devices, engine, committer };

    serveSignIn(http, { db, devices, settings, clock, codeSender });
    serveInvites(http, services);
    const jobs = await startJobs(services);

    return {
      http,
      pool,
      listen: () => http.listen({ host: settings.host, port: settings.port }),
      async close() {
        // A connection that was busy just now would otherwise be kept alive for over a minute.
        const grace = setTimeout(() => http.server.closeAllConnections(), CLOSING_GRACE_MS);
        await http.close();
        clearTimeout(grace);
        await jobs.stop();
        await committer.idle();
        await pool.end();
      },
    };
  } catch (error) {
    await pool.end();
    throw error;
  }
}
