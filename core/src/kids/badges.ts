export const BADGES = [
  { name: 'Rising star', points: 10 },
  { name: 'Champion', points: 50 },
  { name: 'Legend', points: 100 },
] as const;
export type Badge = (typeof BADGES)[number];

// Both go by all that was ever earned, so spending takes none away.

export const bestBadge = (earned: number): Badge | undefined =>
  BADGES.findLast(({ points }) => points <= earned);

export const nextBadge = (earned: number): Badge | undefined => BADGES.find(({ points }) => points > earned);
