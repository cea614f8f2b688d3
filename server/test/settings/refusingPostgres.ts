import { createServer } from 'node:net';
import { listen } from '../http/listen';

function message(type, body) {
  const head = Buffer.alloc(5, type);
  head.writeInt32BE(body.length + 4, 1);
  return Buffer.concat([head, Buffer.from(body, 'latin1')]);
}

export const ASK_FOR_PASSWORD = message('R', '\0\0\0\x03');
export const ASK_FOR_SCRAM = [
  message('R', '\0\0\0\x0ASCRAM-SHA-256\0\0'),
  message('R', '\0\0\0\x0Br=nonce,s=c2FsdA==,i=4096'),
];
export const fatal = (state, routine = '') => message('E', `SFATAL\0C${state}\0Mrefused\0R${routine}\0\0`);

/** Speaks PostgreSQL's handshake, one reply for each message that it gets. Returns its port. */
export function startRefusingPostgres(replies) {
  return listen(
    createServer((socket) => {
      const left = [...replies];
      socket.on('data', () => (left.length > 0 ? socket.write(left.shift()) : socket.end()));
    }),
  );
}
