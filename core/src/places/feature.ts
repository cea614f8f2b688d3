import type { Feature } from '../sync/model';
import { Tip, TypedPlace } from './rows';
import { addTip, deleteTip, editTip } from './tips';
import { shareTypedPlace } from './typed';

export const places: Feature = {
  kinds: [Tip, TypedPlace],
  commands: [addTip, editTip, deleteTip, shareTypedPlace],
};
