import type { Settings } from '../settings';
import type { MediaStore } from './MediaStore';

export const createMediaStore = (_settings: Settings): MediaStore => ({});
