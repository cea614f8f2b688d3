import { randomUUID } from 'node:crypto';
import { Audience } from '@friends/core/people/rows';
import {
  comeOnTrip,
  createTrip,
  deleteTrip,
  editTrip,
  restoreTrip,
  shareTrip,
} from '@friends/core/trips/commands';
import { followTrip } from '@friends/core/trips/following';
import { refOf, Stop, stopIdOf, Trip } from '@friends/core/trips/rows';
import { addStop, deleteStop, editStop, restoreStop, type StopRef } from '@friends/core/trips/stopCommands';
import { promisedPhoto } from '../harness/circle';
import { HOLIDAY, stopAt } from '../harness/trips';
import type { Move, Turn } from './Move';

function someStop({ device: { view }, groupId, random }: Turn): StopRef {
  const trip = random.pick(view.all(Trip));
  const stop = trip && random.pick(view.all(Stop).filter(({ parent }) => parent === trip.id));
  return {
    ...(trip ? refOf(trip) : { groupId, tripId: randomUUID() }),
    stopId: stop ? stopIdOf(stop) : randomUUID(),
  };
}

const someAudience = ({ random }: Turn): Audience => random.pick(Audience.options) ?? 'friends';

export const tripMoves: Move[] = [
  [
    3,
    (turn) =>
      turn.device.session.run(createTrip, {
        groupId: turn.random.chance(0.5) ? turn.groupId : turn.device.personId,
        tripId: randomUUID(),
        details: HOLIDAY,
        audience: someAudience(turn),
      }),
  ],
  [
    4,
    (turn) =>
      turn.device.session.run(addStop, {
        ...someStop(turn),
        stopId: randomUUID(),
        details: stopAt('Porto'),
        photos: [promisedPhoto(turn.device)],
      }),
  ],
  [3, (turn) => turn.device.session.run(shareTrip, { ...someStop(turn), audience: someAudience(turn) })],
  [1, (turn) => turn.device.session.run(editStop, { ...someStop(turn), changes: stopAt('Paris') })],
  [1, (turn) => turn.device.session.run(editTrip, { ...someStop(turn), changes: { title: 'Away' } })],
  [
    1,
    (turn) => turn.device.session.run(comeOnTrip, { ...someStop(turn), isComing: turn.random.chance(0.5) }),
  ],
  [1, (turn) => turn.device.session.run(followTrip, { ...someStop(turn), follows: turn.random.chance(0.7) })],
  ...[deleteStop, restoreStop].map((command): Move => [
    1,
    (turn) => turn.device.session.run(command, someStop(turn)),
  ]),
  ...[deleteTrip, restoreTrip].map((command): Move => [
    1,
    (turn) => turn.device.session.run(command, someStop(turn)),
  ]),
];
