import { createTestClock } from '@friends/dev/harness/testClock';
import { startTestServer } from '@friends/dev/harness/testServer';
import { onTestFinished } from 'vitest';
import { readSettings } from '../../src/settings';
import { createCodeSender } from '../../src/signIn/createCodeSender';
import { post } from '../http/post';
import { REQUIRED } from '../settings/runMain';

export const email = (address) => ({ channel: 'email', address });
export const phone = (address, region) => ({ channel: 'phone', address, region });

export function signInApi({ origin, inbox }) {
  const api = {
    state: (headers, query = '') => post(origin, `/api/sign-in/state${query}`, {}, headers),
    signOut: (headers, query = '') => post(origin, `/api/sign-out${query}`, {}, headers),
    request: (to, headers) => post(origin, '/api/sign-in/request-code', to, headers),
    verify: (to, code, keepIn = 'vault', headers = {}) =>
      post(origin, '/api/sign-in/verify-code', { ...to, code, deviceName: 'Test', keepIn }, headers),

    whoIs: async (headers, query) => (await api.state(headers, query)).body.personId,
    async getCode(to) {
      const { body } = await api.request(to);
      if (body) throw new Error(`No code was sent: ${body.error}`);
      return inbox.codes[0].code;
    },
    async signIn(to, keepIn = 'vault', requestHeaders = {}) {
      const { body, headers } = await api.verify(to, await api.getCode(to), keepIn, requestHeaders);
      if (body.error) throw new Error(`Not signed in: ${body.error}`);
      const setCookie = headers.get('set-cookie');
      const proof = setCookie
        ? { cookie: setCookie.split(';')[0] }
        : { authorization: `Bearer ${body.token}` };
      return { ...body, setCookie, proof };
    },
  };
  return api;
}

/** A server of the test's own, for tests that change settings. */
export async function startSignIn(options) {
  const clock = createTestClock();
  const server = await startTestServer({ clock, ...options });
  onTestFinished(() => server.dispose());
  return { server, clock, api: signInApi(server) };
}

/** The same, sending codes through the real adapters that `env` sets up. */
export function startWithAdapters(env) {
  return startSignIn({ env, codeSender: createCodeSender(readSettings({ ...REQUIRED, ...env })) });
}
