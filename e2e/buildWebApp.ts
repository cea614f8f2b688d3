import { execFile } from 'node:child_process';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { webRoot } from './playwright.config';

export default async function buildWebApp() {
  const script = join(import.meta.dirname, '../app/scripts/buildWeb.ts');
  await promisify(execFile)(process.execPath, ['--import', 'tsx', script, webRoot]);
  return () => rm(webRoot, { recursive: true });
}
