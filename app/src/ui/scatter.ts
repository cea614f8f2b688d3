/** From 0 to 1. Multiples of an irrational number look random, and leave no clumps. */
export const scatter = (index: number, prime: number): number => ((index + 1) * Math.sqrt(prime)) % 1;
