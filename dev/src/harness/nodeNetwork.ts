import { headersFor } from '@friends/client/call';
import type { Network } from '@friends/client/ports';
import { WebSocket } from 'ws';

/** A client's network in Node. */
export function createNodeNetwork(origin: string): Network {
  return {
    async post(path, body, token) {
      const headers = { 'content-type': 'application/json', ...headersFor(token) };
      const response = await fetch(origin + path, { method: 'POST', headers, body: JSON.stringify(body) });
      return { status: response.status, body: await response.json() };
    },
    connect(path, token, listener) {
      const socket = new WebSocket(origin + path, { headers: headersFor(token) });
      socket.on('open', () => listener.onOpen());
      socket.on('message', (bytes: Buffer) => listener.onMessage(bytes.toString()));
      socket.on('close', () => listener.onClose());
      // `close` follows every error.
      socket.on('error', () => {});
      return { send: (text) => socket.send(text), close: () => socket.terminate() };
    },
  };
}
