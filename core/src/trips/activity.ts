import type { Teller } from '../activity/story';
import { tripPath } from '../paths';
import { tripOf } from './rows';

const aboutTrip =
  (deed: (count: number) => string): Teller =>
  ({ reader, groupId, actor, subjectId: tripId, count }) => {
    const trip = tripOf(reader, { groupId, tripId })?.data;
    return (
      trip && {
        sentence: `${actor} ${deed(count)} ${trip.title}`,
        path: tripPath(groupId, tripId),
        tool: 'trip',
      }
    );
  };

export const tripTellers = {
  tripCreated: aboutTrip(() => 'started the trip'),
  stopAdded: aboutTrip((count) => `added ${count === 1 ? 'a stop' : `${count} stops`} to`),
};
