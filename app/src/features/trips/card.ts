import { Trip } from '@friends/core/trips/rows';
import { tripsIn } from '@friends/core/trips/views';
import type { CardType } from '../cards/CardType';
import { TOOLS } from '../groups/emblems';
import { cardOf, TRIP_GONE, TripCard } from './TripCard';

export const tripCard: CardType = {
  kind: Trip,
  tool: 'trip',
  icon: TOOLS.trip.icon,
  words: { name: 'Trip', create: 'New trip', fromMessage: 'Plan a trip', gone: TRIP_GONE },
  Card: TripCard,
  choices: (reader, group) =>
    tripsIn(reader, group.id).map(({ id, data }) => ({ label: data.title, card: cardOf(id) })),
  openForm: (go, origin) => go.to('NewTrip', origin),
};
