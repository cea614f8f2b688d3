import { onTestFinished } from 'vitest';
import { createHttp } from '../../src/http/createHttp';
import { readSettings } from '../../src/settings';
import { REQUIRED } from '../settings/runMain';

/** The HTTP layer alone, with the routes that `addRoutes` gives it. */
export async function startHttp(addRoutes) {
  const logs = [];
  const http = await createHttp(readSettings({ ...REQUIRED, LOG_LEVEL: 'trace' }), {
    write: (line) => logs.push(line),
  });
  onTestFinished(() => http.close());
  await addRoutes(http);
  return { logs, origin: await http.listen({ host: '127.0.0.1', port: 0 }) };
}
