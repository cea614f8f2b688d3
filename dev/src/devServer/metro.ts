import { spawnExpo } from '@friends/app/scripts/expo';
import ky from 'ky';

interface MetroOptions {
  project: string;
  port: number;
  /** The server's address as a phone reaches it. Without it, Metro listens on loopback only. */
  phoneServer?: string;
}

/** Resolves once the web app is built, with the link that opens a development build if phones are served. */
export async function startMetro({ project, port, phoneServer }: MetroOptions): Promise<string | undefined> {
  const hostname = phoneServer ? new URL(phoneServer).hostname : 'localhost';
  const metro = spawnExpo(
    ['start', '--port', String(port), hostname === 'localhost' ? '--localhost' : '--lan'],
    {
      cwd: project,
      // Its ordinary output names its own address, at which the app has no server.
      stdio: ['ignore', 'ignore', 'inherit'],
      env: { SERVER_URL: phoneServer, REACT_NATIVE_PACKAGER_HOSTNAME: hostname, CI: undefined },
    },
  );
  process.on('exit', () => metro.kill());
  metro.on('exit', (code) => process.exit(code));

  await buildWebApp(`http://127.0.0.1:${port}`);
  const metroUrl = encodeURIComponent(`http://${hostname}:${port}`);
  return phoneServer && `exp+friend-group-social://expo-development-client/?url=${metroUrl}`;
}

/** Metro builds a script when it is first asked for. */
async function buildWebApp(metroOrigin: string): Promise<void> {
  const page = await ky(metroOrigin, { timeout: false, retry: { limit: 600, delay: () => 200 } }).text();
  const first = await buildScript(metroOrigin, /<script src="([^"]+)"/.exec(page)?.[1]);
  await buildScript(metroOrigin, /"(\/[^"\n]*signedIn\.bundle\?[^"]*)"/.exec(first)?.[1]);
}

async function buildScript(metroOrigin: string, path: string | undefined): Promise<string> {
  if (!path) throw new Error('Metro did not name a script that the app needs.');
  const response = await ky(metroOrigin + path, { timeout: false, retry: 0, throwHttpErrors: false });
  if (response.ok) return response.text();
  const { message } = await response.json<{ message: string }>();
  console.error(`The app does not build: ${message}`);
  process.exit(1);
}
