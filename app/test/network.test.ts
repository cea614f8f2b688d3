import { afterEach, expect, test } from '@jest/globals';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { createNetwork } from '../src/device/network';

let server;
afterEach(() => void server.close().closeAllConnections());

async function networkTo(answer) {
  server = createServer(answer).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return createNetwork(`http://127.0.0.1:${server.address().port}`, (url) => new WebSocket(url));
}

test('a call carries its token and text, and gives back a refusal without trying again', async () => {
  const received = [];
  const network = await networkTo(async (request, response) => {
    received.push([
      request.url,
      request.headers.authorization,
      request.headers['content-type'],
      await text(request),
    ]);
    response.writeHead(503).end('{"error":"unavailable"}');
  });

  expect(await network.post('/api/a?b=c', { text: 'é🔑' }, 'secret')).toEqual({
    status: 503,
    body: { error: 'unavailable' },
  });
  expect(received).toEqual([['/api/a?b=c', 'Bearer secret', 'application/json', '{"text":"é🔑"}']]);
});

test('a page that is not JSON, as from a hotel’s Wi-Fi, is no answer', async () => {
  const network = await networkTo((_request, response) => response.end('<html>'));
  await expect(network.post('/api/a', {}, null)).rejects.toThrow('JSON');
});

test('a socket that never opens reports that it closed', async () => {
  const network = await networkTo((_request, response) => response.writeHead(401).end());
  const firstEvent = new Promise((resolve) => {
    network.connect('/socket', null, {
      onOpen: () => resolve('open'),
      onMessage: resolve,
      onClose: () => resolve('close'),
    });
  });
  expect(await firstEvent).toBe('close');
});
