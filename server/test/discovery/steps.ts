import { lookUpEndpoint, shareContactsEndpoint } from '@friends/core/discovery/numbers';
import { standingWith } from '@friends/core/friends/views';
import { setDiscovery } from '@friends/core/people/commands';
import { addPhone } from '@friends/dev/harness/account';
import { valueOf } from '@friends/dev/harness/Device';
import { createTestClock } from '@friends/dev/harness/testClock';
import { startTestServer } from '@friends/dev/harness/testServer';
import { onTestFinished } from 'vitest';

/** A server behind a proxy, so that a test can call from any network. */
export async function startTown() {
  const clock = createTestClock();
  const server = await startTestServer({ clock, env: { TRUSTED_PROXIES: '127.0.0.1' } });
  onTestFinished(() => server.dispose());
  async function join(name, number?, discoverableBy?) {
    const device = await server.signIn(name, { clock });
    if (number) await addPhone(device, server.inbox, number);
    if (discoverableBy) await device.act(setDiscovery, { discoverableBy });
    return Object.assign(device, { found: { id: device.personId, name } });
  }
  return { server, clock, join };
}

/** The answer, or the error's code. */
export async function call(device, endpoint, input = {}) {
  const result = await device.client.call(endpoint, input);
  return result.ok ? result.value : result.error;
}

export const lookUp = (device, number, region?) => call(device, lookUpEndpoint, { number, region });

export const share = async (device, numbers, options = {}) =>
  valueOf(await device.client.call(shareContactsEndpoint, { numbers, isWhole: true, ...options }));

export async function standing(device, other) {
  await device.session.refresh();
  return standingWith(device.view, device.personId, other.personId);
}

export const numbersFrom = (first, length, step = 1) =>
  Array.from({ length }, (_, index) => `+${first + index * step}`);
