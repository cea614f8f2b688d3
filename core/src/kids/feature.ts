import type { Feature } from '../sync/model';
import { reactToTask } from './reactions';
import { addReward, deleteReward, editReward } from './rewards';
import { Purchase, Reward, SpentTotal, Voucher } from './rows';
import { buyReward, settlePurchase } from './spending';

export const kids: Feature = {
  kinds: [Reward, Purchase, Voucher, SpentTotal],
  commands: [addReward, editReward, deleteReward, buyReward, settlePurchase, reactToTask],
};
