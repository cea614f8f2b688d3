import { randomUUID } from 'node:crypto';
import { addNote } from '@friends/core/notes/commands';
import type { OfNote } from '@friends/core/notes/rows';
import type { Device } from './Device';

export async function jot(writer: Device, groupId: string, text: string): Promise<OfNote> {
  const ref = { groupId, noteId: randomUUID() };
  await writer.act(addNote, { ...ref, text });
  return ref;
}
