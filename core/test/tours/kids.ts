import { BLANK_TASK } from '../../src/tasks/rows';
import { ana, newIds, step } from './cast';

const [taskId, completionId, rewardId, purchaseId] = newIds();

export const KIDS_TOUR = [
  step('addTask', 'member', { taskId, details: { ...BLANK_TASK, title: 'Leaves', points: 10 } }),
  step('completeTask', 'member', { taskId, round: 0, completionId }),
  step('reactToTask', 'member', { taskId, completionId, emoji: '🎉' }),
  step('addReward', 'nobody', { rewardId, reward: { name: 'A lie-in', emoji: '😴', cost: 20 } }),
  step('editReward', 'nobody', { rewardId, reward: { cost: 5 } }),
  step('buyReward', 'nobody', { rewardId, purchaseId, personId: ana, cost: 5 }),
  step('settlePurchase', 'nobody', { purchaseId, from: 'waiting', to: 'given' }),
  step('deleteReward', 'nobody', { rewardId }),
];
