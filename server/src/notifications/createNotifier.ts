import type { Settings } from '../settings';
import type { Notifier } from './Notifier';

export const createNotifier = (_settings: Settings): Notifier => ({});
