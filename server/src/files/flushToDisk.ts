import { open } from 'node:fs/promises';

/** For a file whose only other copy is about to go, and which must outlast a power cut. */
export async function flushToDisk(path: string): Promise<void> {
  const file = await open(path, 'r+');
  await file.sync().finally(() => file.close());
}
