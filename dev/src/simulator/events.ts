import { randomUUID } from 'node:crypto';
import {
  cancelEvent,
  createEvent,
  deleteEvent,
  editEvent,
  restoreEvent,
} from '@friends/core/events/commands';
import { answerEvent } from '@friends/core/events/answers';
import { Answer, Event } from '@friends/core/events/rows';
import { mainSpace } from '@friends/core/sync/space';
import { DINNER, DINNER_DATE } from '../harness/circle';
import type { Move, Turn } from './Move';

function someEvent({ device, groupId, random }: Turn): { groupId: string; eventId: string } {
  return { groupId, eventId: random.pick(device.view.list(Event, mainSpace(groupId)))?.id ?? randomUUID() };
}

export const eventMoves: Move[] = [
  [
    4,
    ({ device, groupId }) =>
      device.session.run(createEvent, { groupId, eventId: randomUUID(), details: DINNER }),
  ],
  [
    4,
    (turn) =>
      turn.device.session.run(editEvent, {
        ...someEvent(turn),
        changes: { title: `Plan ${turn.random.below(99)}` },
      }),
  ],
  [
    4,
    (turn) =>
      turn.device.session.run(
        turn.random.pick([cancelEvent, restoreEvent, deleteEvent]) ?? cancelEvent,
        someEvent(turn),
      ),
  ],
  [
    8,
    (turn) =>
      turn.device.session.run(answerEvent, {
        ...someEvent(turn),
        occurrence: DINNER_DATE,
        answer: turn.random.pick(Answer.options) ?? 'no',
      }),
  ],
];
