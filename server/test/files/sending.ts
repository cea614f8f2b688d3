import { randomBytes, randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { sendMessage } from '@friends/core/chat/commands';
import { messagesOf } from '@friends/core/chat/views';
import { keepBytes } from '@friends/dev/harness/files';
import { until } from '@friends/dev/harness/until';

/** Random bytes that start like no known format. */
export const documentOf = (length) => Buffer.concat([Buffer.alloc(512, 'x'), randomBytes(length - 512)]);

export const bytesOf = async (answer) => Buffer.from(await (await answer).arrayBuffer());

/** Queues a message with one file. */
export async function attach(device, groupId, bytes, { chatId = groupId, ...claims } = {}) {
  const file = { type: 'file', name: 'notes.bin', ...(await keepBytes(device, bytes)), ...claims };
  const messageId = randomUUID();
  device.run(sendMessage, { groupId, chatId, messageId, text: '', attachments: [file] });
  device.session.uploads.start(file.id, file.name);
  return { id: file.id, messageId };
}

export function attachmentOn(device, groupId, id, chatId = groupId) {
  return messagesOf(device.view, { groupId, chatId })
    .flatMap(({ data }) => data.attachments ?? [])
    .find((each) => each.id === id);
}

/** The attachment as the device sees it, once it is ready or has failed. */
export async function settled(...where) {
  await until(() => attachmentOn(...where)?.state);
  return attachmentOn(...where);
}

/** What the server's disk holds of a file, uploaded or stored. */
export async function tracesOf(server, id) {
  const paths = await readdir(server.mediaDirectory, { recursive: true }).catch(() => [`changing ${id}`]);
  return paths.filter((path) => path.includes(id.split('_')[1]));
}

/** Stops an upload once it has sent so many pieces. Resolves, when it stands still, with its release. */
export function holdUpload(device, pieces = 0) {
  let held;
  let sent = 0;
  return new Promise((onHeld) => {
    device.network.aroundUpload = async ({ id, method }, send) => {
      held ??= id;
      if (id === held && method === 'PATCH' && sent++ === pieces)
        await new Promise((release) => onHeld(release));
      return send();
    };
  });
}

/** A tus request by hand. */
export function tus(device, method, id, headers, body) {
  const source = device.session.sourceOf(method === 'POST' ? '/api/uploads' : `/api/uploads/${id}`);
  const own = method === 'POST' ? { 'upload-metadata': `id ${btoa(id)}` } : {};
  const content = body && { 'content-type': 'application/offset+octet-stream' };
  return fetch(source.uri, {
    method,
    body,
    headers: { ...source.headers, 'tus-resumable': '1.0.0', ...own, ...content, ...headers },
  });
}
