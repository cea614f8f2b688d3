export const KIDS_TITLES = {
  addReward: 'New reward',
  editReward: 'Edit to a reward',
  deleteReward: 'Deleting a reward',
  buyReward: 'Spending points',
  settlePurchase: 'Giving or refunding a reward',
  reactToTask: 'Reaction to a task',
};
