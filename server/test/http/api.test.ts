import { once } from 'node:events';
import { defineEndpoint } from '@friends/core/api/endpoint';
import { MAX_REQUEST_BYTES } from '@friends/core/sync/wire';
import { expect, test } from 'vitest';
import { WebSocket } from 'ws';
import { z } from 'zod';
import { ApiFailure } from '../../src/http/ApiFailure';
import { serve } from '../../src/http/serve';
import { post, refusal } from './post';
import { startHttp } from './startHttp';

const echo = defineEndpoint('/api/echo', z.object({ value: z.string().nullable() })).answers();
const startEcho = (handle = ({ value }) => Promise.resolve(value)) =>
  startHttp((http) => serve(http, echo, handle));

test.each([null, 'text'])('the answer %j is JSON that no cache keeps', async (value) => {
  const { origin } = await startEcho();
  const { body, headers } = await post(origin, echo.path, { value });

  expect(body).toBe(value);
  expect(headers.get('content-type')).toContain('application/json');
  expect(headers.get('cache-control')).toBe('no-store');
});

test('a body at the limit is taken and its answer compressed, and one byte more is refused', async () => {
  const { origin } = await startEcho();
  const value = 'x'.repeat(MAX_REQUEST_BYTES - '{"value":""}'.length);
  const { body, headers } = await post(origin, echo.path, { value });

  expect(body).toHaveLength(value.length);
  expect(headers.get('content-encoding')).toBe('gzip');
  expect(await post(origin, echo.path, { value: `${value}x` })).toMatchObject(refusal(413, 'too_large'));
});

test.each([
  ['the wrong shape', '{"value":1}', {}],
  ['broken JSON', '{"value', {}],
  ['no body', '', {}],
  ['a __proto__ key', '{"value":"a","__proto__":{}}', {}],
  ['plain text', '{"value":"a"}', { 'content-type': 'text/plain' }],
  ['a form', 'value=a', { 'content-type': 'application/x-www-form-urlencoded' }],
])('%s is invalid', async (_, body, headers) => {
  const { origin } = await startEcho();

  expect(await post(origin, echo.path, body, headers)).toMatchObject(refusal(400, 'invalid'));
});

test('refusals, unknown routes and malformed addresses all answer with a code', async () => {
  const { origin } = await startEcho(({ value }) => Promise.reject(new ApiFailure(value)));

  expect(await post(origin, echo.path, { value: 'invite_ended' })).toMatchObject(
    refusal(409, 'invite_ended'),
  );
  expect(await post(origin, '/api/nothing')).toMatchObject(refusal(404, 'not_found'));
  expect(await post(origin, '/api/%zz')).toMatchObject(refusal(400, 'invalid'));
});

test('a socket takes no compression, and closes on a message past the limit', async () => {
  const { origin } = await startHttp((http) => void http.get('/api/socket', { websocket: true }, () => {}));
  const socket = new WebSocket(`${origin}/api/socket`);
  await once(socket, 'open');
  socket.send('x'.repeat(MAX_REQUEST_BYTES + 1));

  expect(socket.extensions).toBe('');
  expect((await once(socket, 'close'))[0]).toBe(1009);
});

test('logs give an error’s code and place, but no text, body, token or URL', async () => {
  const { origin, logs } = await startEcho(({ value }, request) => {
    const cause = Object.assign(new Error(value), { code: 'E_CAUSE', detail: value });
    const error = new TypeError(`${value}\n    at ${value}`, { cause });
    request.log.error(error);
    request.log.error({ err: error });
    request.log.error({ err: error }, error.message);
    return Promise.reject(error);
  });

  const answer = await post(
    origin,
    `${echo.path}?private`,
    { value: 'private' },
    { authorization: 'Bearer private' },
  );
  await post(origin, echo.path, '{private');
  await fetch(`${origin}/invite/private`);

  expect(answer).toMatchObject(refusal(500, 'failed'));
  expect(logs.join()).toMatch(/TypeError.*api\.test\.ts.*E_CAUSE.*\/api\/echo/);
  expect(logs.join()).not.toMatch(/[^/]private|invite/);
});
