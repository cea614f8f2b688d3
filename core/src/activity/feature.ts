import type { Feature } from '../sync/model';
import { Activity } from './rows';

export const activity: Feature = { kinds: [Activity], commands: [] };
