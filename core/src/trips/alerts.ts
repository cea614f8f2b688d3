import type { NewsType } from '../notifications/wording';
import { tripPath } from '../paths';
import { aboutOf } from '../people/rows';
import { homeOf } from '../sync/space';
import { isFollowing } from './following';
import { Stop, stopIdOf, Trip } from './rows';

const tripStop: NewsType = {
  word(reader, { space, id, parent: tripId }, me) {
    const groupId = homeOf(space);
    const [trip, stop] = [reader.get(Trip, space, tripId), reader.get(Stop, space, id)];
    const name = aboutOf(reader, groupId)?.data.name;
    if (!isFollowing(reader, me, { groupId, tripId }) || !trip || !stop || !name) return undefined;
    return {
      kind: 'trips',
      tool: 'trip',
      topic: trip.data.title,
      body: `${name} added a stop: ${stop.data.place.name}`,
      path: `${tripPath(groupId, tripId)}?stopId=${stopIdOf(stop)}`,
      tag: tripPath(groupId, tripId),
    };
  },
};

export const tripNews = { tripStop };
