import {
  type Address,
  requestCodeEndpoint,
  signInStateEndpoint,
  signOutEndpoint,
  verifyCodeEndpoint,
} from '@friends/core/signIn/endpoints';
import type { Clock } from '@friends/core/time/clock';
import type { FastifyInstance } from 'fastify';
import type { Kysely } from 'kysely';
import type { Tables } from '../database/tables';
import { ApiFailure } from '../http/ApiFailure';
import { callerNetwork } from '../http/callerNetwork';
import { createRateLimits } from '../http/rateLimits';
import { serve } from '../http/serve';
import type { Settings } from '../settings';
import { findOrCreateAccount } from './accounts';
import { browserName } from './browserName';
import { type CodeUse, createCodes } from './codes';
import type { CodeSender } from './CodeSender';
import { clearDeviceCookie, readDeviceCookie, setDeviceCookie } from './deviceCookie';
import type { Devices } from './devices';
import { readRecipient } from './recipient';
import { sendCode } from './sendCode';

interface Parts {
  db: Kysely<Tables>;
  devices: Devices;
  settings: Settings;
  clock: Clock;
  codeSender: CodeSender;
}

const forSigningIn = (typed: Address): CodeUse => ({ ...readRecipient(typed), purpose: 'signIn' });

export function serveSignIn(
  http: FastifyInstance,
  { db, devices, settings, clock, codeSender }: Parts,
): void {
  const codes = createCodes({ db, secret: settings.secret, clock });
  const rateLimits = createRateLimits({ db, secret: settings.secret, clock });

  serve(http, signInStateEndpoint, async (_input, request, reply) => {
    const caller = await devices.identify(request);
    const cookie = readDeviceCookie(request);
    if (caller && cookie) setDeviceCookie(reply, cookie);
    return { phoneSignIn: codeSender.sendsToPhones, personId: caller?.personId ?? null };
  });

  serve(http, requestCodeEndpoint, async (input, request) => {
    await sendCode({ settings, codes, rateLimits, codeSender }, forSigningIn(input), callerNetwork(request));
    return null;
  });

  serve(http, verifyCodeEndpoint, async (input, request, reply) => {
    const recipient = forSigningIn(input);
    if (!(await codes.redeem(recipient, input.code))) throw new ApiFailure('wrong_code');

    const personId = await findOrCreateAccount(db, recipient, clock.now());
    const browser = input.keepIn === 'cookie' ? browserName(request.headers['user-agent']) : undefined;
    const token = await devices.register(personId, browser ?? input.deviceName);
    if (input.keepIn === 'vault') return { personId, token };
    setDeviceCookie(reply, token);
    return { personId, token: null };
  });

  // Safe to repeat. A tab whose person is gone leaves the cookie of whoever signed in next alone.
  serve(http, signOutEndpoint, async (_input, request, reply) => {
    const caller = await devices.identify(request);
    if (caller) {
      await devices.revoke(caller.deviceId);
      clearDeviceCookie(reply);
    }
    return null;
  });
}
