import {
  AccountChange,
  accountEndpoint,
  confirmEndpoint,
  deleteAccountEndpoint,
  removeAddressEndpoint,
  requestAddressCodeEndpoint,
  requestConfirmationEndpoint,
  setAddressEndpoint,
} from '@friends/core/account/endpoints';
import { setDiscovery } from '@friends/core/people/commands';
import { requestCodeEndpoint, verifyCodeEndpoint } from '@friends/core/signIn/endpoints';
import { MINUTE } from '@friends/core/time/durations';
import { addPhone, newestCode, permitFor } from '@friends/dev/harness/account';
import { valueOf } from '@friends/dev/harness/Device';
import { expect, test } from 'vitest';
import { codeMessage } from '../../src/signIn/codeMessage';
import { lookUp } from '../discovery/steps';
import { startWorld } from '../sync/world';

const NUMBER = '+31612345678';
const errorOf = async (device, endpoint, input) => (await device.client.call(endpoint, input)).error;
const accountOf = async (device) => valueOf(await device.client.call(accountEndpoint, {}));

async function whoSignsIn({ server, bo }, channel, address) {
  valueOf(await bo.client.call(requestCodeEndpoint, { channel, address }));
  const attempt = {
    channel,
    address,
    code: newestCode(server.inbox, address),
    deviceName: '',
    keepIn: 'vault',
  };
  return valueOf(await bo.client.call(verifyCodeEndpoint, attempt)).personId;
}

test('a number is added, changed and removed, and an account always keeps one address', async () => {
  const world = await startWorld();
  const { server, ana, bo } = world;
  expect(await errorOf(ana, requestConfirmationEndpoint, { change: 'removeEmail', via: 'phone' })).toBe(
    'invalid',
  );

  await addPhone(ana, server.inbox, '+31 (0)6 1234 5678');
  expect(await whoSignsIn(world, 'phone', NUMBER)).toBe(ana.personId);
  await ana.act(setDiscovery, { discoverableBy: 'everyone' });
  const findsAna = async (number) => JSON.stringify(await lookUp(bo, number)).includes(ana.personId);
  expect(await findsAna(NUMBER)).toBe(true);
  await addPhone(ana, server.inbox, '+31687654321');
  expect([await findsAna(NUMBER), await findsAna('+31687654321')]).toEqual([false, true]);
  expect(await whoSignsIn(world, 'phone', NUMBER)).not.toBe(ana.personId);

  expect(await errorOf(ana, requestConfirmationEndpoint, { change: 'removeEmail', via: 'email' })).toBe(
    'invalid',
  );
  const byPhone = { change: 'removeEmail', via: 'phone' };
  await ana.client.call(requestConfirmationEndpoint, byPhone);
  const { permit } = valueOf(
    await ana.client.call(confirmEndpoint, { ...byPhone, code: server.inbox.codes[0].code }),
  );
  const removal = { channel: 'phone', permit: await permitFor(ana, server.inbox, 'removePhone') };
  expect(await errorOf(ana, removeAddressEndpoint, removal)).toBeUndefined();
  expect(await errorOf(ana, removeAddressEndpoint, { channel: 'email', permit })).toBe('confirm_again');
  expect(await accountOf(ana)).toMatchObject({ email: 'ana@example.com', phone: null });
});

test('a code or permit serves one purpose, on one device, for a while', async () => {
  const { server, clock, signIn, ana } = await startWorld();
  const borrowed = await signIn('Ana');
  const own = { channel: 'email', address: 'ana@example.com' };
  const [deleting, changing] = ['deleteAccount', 'setEmail'].map((change) => ({ change, via: 'email' }));

  await borrowed.client.call(requestCodeEndpoint, own);
  expect(await errorOf(borrowed, confirmEndpoint, { ...deleting, code: server.inbox.codes[0].code })).toBe(
    'wrong_code',
  );

  await ana.client.call(requestConfirmationEndpoint, changing);
  const [{ code, purpose }] = server.inbox.codes;
  expect(purpose).toBe('setEmail');
  expect(await errorOf(ana, confirmEndpoint, { ...deleting, code })).toBe('wrong_code');
  expect(await errorOf(borrowed, confirmEndpoint, { ...changing, code })).toBe('wrong_code');
  expect(await errorOf(ana, verifyCodeEndpoint, { ...own, code, deviceName: '', keepIn: 'vault' })).toBe(
    'wrong_code',
  );
  const { permit } = valueOf(await ana.client.call(confirmEndpoint, { ...changing, code }));
  expect(await errorOf(ana, confirmEndpoint, { ...changing, code })).toBe('wrong_code');

  const fresh = { channel: 'email', address: 'new@example.com', permit };
  expect(await errorOf(ana, deleteAccountEndpoint, { permit })).toBe('confirm_again');
  expect(await errorOf(ana, requestAddressCodeEndpoint, { channel: 'phone', address: NUMBER, permit })).toBe(
    'confirm_again',
  );
  expect(await errorOf(borrowed, requestAddressCodeEndpoint, fresh)).toBe('confirm_again');
  expect(await errorOf(borrowed, deleteAccountEndpoint, { permit: '' })).toBe('confirm_again');
  await ana.client.call(requestCodeEndpoint, fresh);
  expect(await errorOf(ana, setAddressEndpoint, { ...fresh, code: server.inbox.codes[0].code })).toBe(
    'wrong_code',
  );
  expect(await errorOf(ana, requestAddressCodeEndpoint, fresh)).toBeUndefined();
  clock.advance(21 * MINUTE);
  expect(await errorOf(ana, requestAddressCodeEndpoint, fresh)).toBe('confirm_again');
});

test('that another account has an address shows only to someone who holds its code', async () => {
  const world = await startWorld();
  const { server, ana, bo } = world;
  const permit = await permitFor(ana, server.inbox, 'setEmail');
  const to = (address) => ({ channel: 'email', address, permit });
  async function tryToTake(address) {
    const asked = await errorOf(ana, requestAddressCodeEndpoint, to(address));
    const [{ code }] = server.inbox.codes;
    const guessed = await errorOf(ana, setAddressEndpoint, {
      ...to(address),
      code: code === '000000' ? '111111' : '000000',
    });
    return [asked, guessed, await errorOf(ana, setAddressEndpoint, { ...to(address), code })];
  }

  expect(await errorOf(ana, requestAddressCodeEndpoint, to('ANA@example.com'))).toBe('same_address');
  expect(await tryToTake('bo@example.com')).toEqual([undefined, 'wrong_code', 'address_taken']);
  expect(await tryToTake('Ana <New@Example.com>')).toEqual([undefined, 'wrong_code', undefined]);
  expect(await whoSignsIn(world, 'email', 'new@example.com')).toBe(ana.personId);
  expect(await whoSignsIn(world, 'email', 'bo@example.com')).toBe(bo.personId);
  expect(await errorOf(ana, requestAddressCodeEndpoint, to('third@example.com'))).toBe('confirm_again');
});

test('each purpose has its own message, which fits in one text', () => {
  const messages = ['signIn', 'newAddress', ...AccountChange.options].map((each) =>
    codeMessage('123456', each),
  );
  expect(new Set(messages).size).toBe(messages.length);
  for (const message of messages) expect(message).toMatch(/^123456 [\w ,.?-]{1,153}$/);
  expect(codeMessage('123456', 'deleteAccount')).toContain('DELETE your account');
});
