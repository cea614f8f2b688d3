import type { InGroup } from '@friends/core/groups/access';
import type { Screens } from '../../navigation/routes';
import { EditEventScreen } from './EditEventScreen';
import { EventScreen } from './EventScreen';
import { NewEventScreen } from './NewEventScreen';

export type EventRoutes = {
  /** For a personal event, `groupId` is my own id. `start` is a plain date or a local time. */
  NewEvent: (Partial<InGroup> & { start?: string }) | undefined;
  EditEvent: InGroup & { eventId: string };
  Event: InGroup & { eventId: string; occurrence: string };
};

export const eventScreens: Screens<keyof EventRoutes> = {
  NewEvent: { path: 'groups/:groupId?/events/new', title: 'New event', Screen: NewEventScreen },
  EditEvent: { path: 'groups/:groupId/events/:eventId/edit', title: 'Edit event', Screen: EditEventScreen },
  Event: { path: 'groups/:groupId/events/:eventId/:occurrence', title: 'Event', Screen: EventScreen },
};
