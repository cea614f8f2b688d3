import { speakersFor } from '../groups/rows';
import { personIn } from '../groups/views';
import type { PersonId } from '../ids';
import type { Person } from '../people/person';
import type { Reader } from '../sync/source';
import { homeOf, mainSpace } from '../sync/space';
import { giftDayOf, isDrawOver } from './occasion';
import { type Participant, participantsOf } from './participants';
import { Draw, type DrawRow, slipOf } from './rows';

/** A name that I drew, or that a child of mine did. */
export interface DrawnName {
  giver: Person;
  /** Null while a drop-out has left the giver without a name. */
  recipient: Person | null;
  round: number;
  isUnwrapped: boolean;
}

/** A draw as one member sees it. */
export interface DrawSummary {
  draw: DrawRow;
  stage: 'open' | 'drawn' | 'over';
  day: string | undefined;
  participants: Participant[];
  /** Undefined unless I take part. */
  me: Participant | undefined;
  /** Mine first. */
  names: DrawnName[];
}

export function summaryOf(reader: Reader, draw: DrawRow, me: PersonId, now: number): DrawSummary {
  const groupId = homeOf(draw.space);
  const participants = participantsOf(reader, draw);
  const names = participants
    .filter(({ id }) => speakersFor(reader, groupId, [id]).includes(me))
    .sort((a, b) => Number(b.id === me) - Number(a.id === me))
    .flatMap((giver) => {
      const slip = slipOf(reader, draw, giver.id)?.data;
      if (!slip) return [];
      const { recipientId, round, isUnwrapped } = slip;
      return { giver, recipient: recipientId && personIn(reader, groupId, recipientId), round, isUnwrapped };
    });
  return {
    draw,
    stage: draw.data.drawnAt ? (isDrawOver(reader, draw, now) ? 'over' : 'drawn') : 'open',
    day: giftDayOf(reader, draw),
    participants,
    me: participants.find(({ id }) => id === me),
    names,
  };
}

/** Newest first. */
export const drawsIn = (reader: Reader, groupId: string): DrawRow[] =>
  reader.list(Draw, mainSpace(groupId)).reverse();

export const hasNameToUnwrap = ({ stage, names }: DrawSummary): boolean =>
  stage === 'drawn' && names.some(({ recipient, isUnwrapped }) => recipient && !isUnwrapped);
