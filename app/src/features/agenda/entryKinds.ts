import type { AgendaEntry } from '@friends/core/agenda/entries';
import Cake from 'lucide-react-native/icons/cake';
import type { Emblem } from '../../ui/Tile';
import { PURPOSES, TOOLS } from '../groups/emblems';
import { OWN_HOME } from '../groups/useHomes';

/** A feature with a source of entries adds a line here, and its row to `EntryRow`. A group's emblem goes over these. */
export const ENTRY_KINDS: { [Kind in AgendaEntry['kind']]: Emblem & { kind: Kind; label: string } } = {
  event: { ...OWN_HOME, kind: 'event', label: 'Events' },
  task: { ...TOOLS.tasks, kind: 'task' },
  trip: { ...TOOLS.trip, kind: 'trip' },
  birthday: { icon: Cake, hue: 'pink', kind: 'birthday', label: 'Birthdays' },
};

export const emblemOf = ({ group, kind }: AgendaEntry): Emblem =>
  group ? PURPOSES[group.data.purpose] : ENTRY_KINDS[kind];
