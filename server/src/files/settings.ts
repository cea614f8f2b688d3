import { z } from 'zod';
import type { Environment } from '../settingTypes';

export interface FileSettings {
  directory: string;
}

export function readFileSettings({ read }: Environment): FileSettings {
  return { directory: read(z.object({ MEDIA_DIR: z.string().default('media') })).MEDIA_DIR };
}
