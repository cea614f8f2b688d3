import type { PersonId } from '../ids';
import type { Answer } from './rows';
import type { Seating } from './seating';

const STAKES = ['place', 'plusOne', 'turn'] as const;
/** What passes to someone who waits, and so can't be had back: a place, a plus-one's, or a turn in the queue. */
export type Stake = (typeof STAKES)[number];

interface NewAnswer {
  personId: PersonId;
  answer: Answer | null;
  plusOnes?: number;
}

/** The most that this answer would give away on any of these dates. */
export function stakeOf(seatings: readonly Seating[], given: NewAnswer): Stake | undefined {
  const stakes = seatings.map((seating) => stakeAt(seating, given));
  return STAKES.find((stake) => stakes.includes(stake));
}

function stakeAt({ guests }: Seating, { personId, answer, plusOnes }: NewAnswer): Stake | undefined {
  const [own, ...behind] = guests.slice(guests.findIndex(({ person }) => person.id === personId));
  if (!own || !behind.some(({ isWaiting }) => isWaiting)) return undefined;
  if (answer !== 'going') return own.isWaiting ? 'turn' : 'place';
  return !own.isWaiting && (plusOnes ?? own.plusOnes) < own.plusOnes ? 'plusOne' : undefined;
}
