import type { z } from 'zod';
import { groupHome, InGroup, isAdmin, mayManage, members } from '../groups/access';
import { everyoneIn, memberOf } from '../groups/rows';
import { PersonId, Uuid } from '../ids';
import type { Refusal } from '../refusal';
import type { Grant } from '../sync/model';
import type { Reader } from '../sync/source';
import { homeOf, mainSpace } from '../sync/space';
import type { Transaction } from '../sync/transaction';
import { Draw, drawOf, type DrawRow, secretSpace } from './rows';

export const OfDraw = InGroup.extend({ drawId: Uuid });
export type OfDraw = z.infer<typeof OfDraw>;

export const OfParticipant = OfDraw.extend({ personId: PersonId });
export type OfParticipant = z.infer<typeof OfParticipant>;

export const refOf = ({ space, id }: DrawRow): OfDraw => ({ groupId: homeOf(space), drawId: id });

export const inDraws = { tool: 'draws', homes: groupHome, allow: members };

export const mayOrganise = (reader: Reader, { space, data }: DrawRow, me: PersonId): boolean =>
  data.organiserId === me || isAdmin(reader, homeOf(space), me);

/** Who puts a person in or takes them out: they, those who look after them, and the organisers. */
export const mayDecideFor = (reader: Reader, draw: DrawRow, me: PersonId, personId: PersonId): boolean =>
  personId === me || mayOrganise(reader, draw, me) || mayManage(reader, homeOf(draw.space), me, personId);

type Run<Input> = (input: Input, tx: Transaction) => Refusal | void;
type RunOnDraw<Input> = (input: Input, tx: Transaction, draw: DrawRow) => Refusal | void;

/** A command's `run`, handed the draw that its input names. */
export function onDraw<Input extends OfDraw>(run: RunOnDraw<Input>): Run<Input> {
  return (input, tx) => {
    const draw = drawOf(tx, input.groupId, input.drawId);
    return draw ? run(input, tx, draw) : 'not_found';
  };
}

export function asOrganiser<Input extends OfDraw>(run: RunOnDraw<Input>): Run<Input> {
  return onDraw((input, tx, draw) =>
    mayOrganise(tx, draw, tx.actor) ? run(input, tx, draw) : 'not_allowed',
  );
}

/** Only once a group has drawn names, since each space that a person reads adds to every pull. */
export function secretGrants(reader: Reader, groupId: string): Grant[] {
  if (!reader.list(Draw, mainSpace(groupId)).some(({ data }) => data.drawnAt)) return [];
  return everyoneIn(reader, groupId).flatMap(({ data: { personId, guardians = [personId] } }) =>
    guardians
      .filter((person) => memberOf(reader, groupId, person)?.data.status === 'active')
      .map((person) => ({ space: secretSpace(groupId, personId), person, floor: 0 })),
  );
}
