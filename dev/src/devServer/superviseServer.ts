import { watch } from 'chokidar';
import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

export interface Listening {
  port: number;
}

const SOURCES = ['core/src', 'server/src'].map((folder) => join(import.meta.dirname, '../../..', folder));

/** Runs the server in a process of its own, so that an edit restarts it and leaves Metro running. */
export async function superviseServer(options: { host: string; metroPort: number }): Promise<Listening> {
  const start = (): ChildProcess =>
    fork(join(import.meta.dirname, 'serve.ts'), [`127.0.0.1:${options.metroPort}`], {
      env: { ...process.env, HOST: options.host },
    });

  let server = start();
  process.on('exit', () => server.kill());

  // A server that can't start has said why. After that, a broken edit only waits for the next.
  const giveUp = (): never => process.exit(1);
  server.once('exit', giveUp);
  const [listening] = (await once(server, 'message')) as [Listening];
  server.off('exit', giveUp);

  watch(SOURCES, { ignoreInitial: true }).on('all', () => {
    const hasExited = server.exitCode !== null || server.signalCode !== null;
    if (hasExited) server = start();
    else if (!server.killed) server.once('exit', () => (server = start())).kill();
  });
  return listening;
}
