export const wordPoints = (points: number): string => `${points} ${points === 1 ? 'point' : 'points'}`;
