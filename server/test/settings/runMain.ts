import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';
import { writeFiles } from '../http/writeFiles';

export const REQUIRED = {
  DATABASE_URL: 'postgres://localhost/unused',
  SERVER_SECRET: 'never print this secret'.repeat(2),
};

/** Runs the production entry as its own process. */
export function runMain(env) {
  const defaults = { ...REQUIRED, PORT: '0', WEB_ROOT: writeFiles({ 'index.html': 'The app' }) };
  const inherited = Object.entries(process.env).filter(([name]) => /^(PG|PATH$|HOME$|USER$)/.test(name));
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
    cwd: join(import.meta.dirname, '../..'),
    env: { ...Object.fromEntries(inherited), ...defaults, ...env },
  });
  const ended = Promise.all([once(child, 'exit'), text(child.stderr)]).then(([[status], errors]) => ({
    status,
    errors,
  }));
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await ended;
  });

  async function origin() {
    for await (const line of createInterface(child.stdout)) {
      const address = /is running at (\S+)$/.exec(line)?.[1];
      if (address) return address;
    }
    throw new Error((await ended).errors);
  }
  return { child, ended, origin };
}
