import { mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { extname, join, parse } from 'node:path';
import { asRefusal, asTyped } from './input';
import type { Reader } from './Reader';

async function read(source: string, directory: string): Promise<object> {
  const { prepareFile } = await import('@friends/server/files/prepare/prepareFile');
  await mkdir(directory, { recursive: true });
  const folder = await mkdtemp(join(directory, 'preparing-'));
  try {
    const outcome = await prepareFile({ source, folder });
    if ('refusal' in outcome) return { error: outcome.refusal };
    for (const version of Object.keys(outcome.versions)) {
      const extension = version === 'original' ? extname(source) : '.webp';
      await rename(join(folder, version), join(directory, `${parse(source).name}.${version}${extension}`));
    }
    return { width: outcome.facts.width, height: outcome.facts.height, takenAt: outcome.takenAt };
  } finally {
    await rm(folder, { recursive: true });
  }
}

export const readMedia: Reader = {
  kind: 'media',
  parameters: ['FILE', 'DIR'],
  async *read([file, directory]) {
    yield await read(asTyped(file), asTyped(directory)).catch(asRefusal);
  },
};
