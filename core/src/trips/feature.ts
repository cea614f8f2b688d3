import type { Feature } from '../sync/model';
import { comeOnTrip, createTrip, deleteTrip, editTrip, restoreTrip, shareTrip } from './commands';
import { followTrip } from './following';
import { Following, Stop, Trip } from './rows';
import { addStop, deleteStop, editStop, restoreStop } from './stopCommands';

export const trips: Feature = {
  kinds: [Trip, Stop, Following],
  commands: [
    createTrip,
    editTrip,
    shareTrip,
    comeOnTrip,
    deleteTrip,
    restoreTrip,
    addStop,
    editStop,
    deleteStop,
    restoreStop,
    followTrip,
  ],
};
