import replyFrom from '@fastify/reply-from';
import { MAPLIBRE_FILES } from '@friends/app/scripts/mapLibreFiles';
import { isApiAddress } from '@friends/server/http/createHttp';
import type { FastifyInstance } from 'fastify';
import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { createWebSocketStream, WebSocket } from 'ws';

// One text message in, one out.
const AS_MESSAGES = { readableObjectMode: true, decodeStrings: false };

// After `npm start` on the same port, the browser would go on showing that build. This replaces its worker.
const RETIRING_WORKER = `
  oninstall = () => skipWaiting();
  onactivate = async () => {
    await registration.unregister();
    for (const tab of await clients.matchAll()) tab.navigate(tab.url);
  };
`;

/** Serves the web app from Metro on the server's own origin, with the sockets that carry edits. */
export async function proxyToMetro(http: FastifyInstance, metroHost: string): Promise<void> {
  await http.register(replyFrom, { base: `http://${metroHost}`, disableRequestLogging: true });
  http.route({
    method: 'GET',
    url: '/*',
    compress: false,
    handler: (request, reply) => (isApiAddress(request.url) ? reply.callNotFound() : reply.from()),
    wsHandler(socket, request) {
      const browser = createWebSocketStream(socket, AS_MESSAGES);
      const metro = createWebSocketStream(new WebSocket(`ws://${metroHost}${request.url}`), AS_MESSAGES);
      pipeline(browser, metro, browser, () => socket.close());
    },
  });
  http.get('/sw.js', (_request, reply) => reply.type('text/javascript').send(RETIRING_WORKER));
  for (const { address, file } of MAPLIBRE_FILES) {
    const type = file.endsWith('.css') ? 'text/css' : 'text/javascript';
    http.get(address, (_request, reply) => reply.type(type).send(createReadStream(file)));
  }
  // Turns an error's stack into lines of source.
  http.post('/symbolicate', (_request, reply) => reply.from());
}
