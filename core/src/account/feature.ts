import type { Feature } from '../sync/model';
import { forgetPicture } from './commands';

export const account: Feature = { kinds: [], commands: [forgetPicture] };
