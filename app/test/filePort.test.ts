import { expect, test } from '@jest/globals';
import { randomBytes, randomUUID } from 'node:crypto';
import { PIECE_BYTES } from '@friends/client/uploads/sendByTus';
import { fileIdFor } from '@friends/core/sync/files';
import { File, Paths } from 'expo-file-system';
import { createFilePort } from '../src/device/files/createFilePort';

test('a phone keeps its own copy of a file, and after a restart sends only the pieces that the server lacks', async () => {
  const { startTestServer } = await host.import('@friends/dev/harness/testServer');
  const { fetchFile, untilReady } = await host.import('@friends/dev/harness/files');
  const server = await startTestServer();
  try {
    const ana = await server.signIn('Ana');
    const id = fileIdFor(ana.personId, randomUUID());
    const bytes = Buffer.concat([Buffer.alloc(PIECE_BYTES, 'x'), randomBytes(1000)]);
    const picked = new File(Paths.cache, 'notes.bin');
    picked.write(Uint8Array.from(bytes));

    const before = createFilePort(server.origin);
    expect(await before.keep(id, picked.uri, 10)).toEqual({ ok: false, error: 'too_large' });
    expect(await before.keep(id, picked.uri, bytes.length)).toEqual({ ok: true, value: bytes.length });
    picked.delete();
    expect(await before.keep(id, picked.uri, bytes.length)).toEqual({ ok: false, error: 'file_unreadable' });
    const transfer = { id, headers: ana.session.sourceOf('/').headers };
    await new Promise((onEnd) => {
      const onProgress = (sent) => sent > 0 && onEnd(stop());
      const stop = before.send({ ...transfer, isFirst: true, onProgress, onEnd });
    });

    const after = createFilePort(server.origin);
    const progress = new Set();
    const error = await new Promise((onEnd) =>
      after.send({ ...transfer, isFirst: false, onProgress: (sent) => progress.add(sent), onEnd }),
    );
    expect([error, [...progress]]).toEqual([undefined, [PIECE_BYTES, bytes.length]]);
    await untilReady(ana, id);
    expect(bytes.equals(Buffer.from(await (await fetchFile(ana, id)).arrayBuffer()))).toBe(true);

    expect(await after.uriOf(id)).toMatch(/\.bin$/);
    await after.drop(id);
    expect(await after.uriOf(id)).toBeUndefined();
    expect(await after.keep(id, 'data:text/plain;base64,aGk=', 10)).toEqual({ ok: true, value: 2 });
  } finally {
    await server.dispose();
  }
});
