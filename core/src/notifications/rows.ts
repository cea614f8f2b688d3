import { z } from 'zod';
import type { PersonId } from '../ids';
import { type DataOf, defineKind } from '../sync/row';
import type { Reader } from '../sync/source';
import { mainSpace } from '../sync/space';
import { Zone } from '../time/localTime';
import { alertKinds } from './alert';

const TimeOfDay = z.iso.time({ precision: -1, error: 'Pick a time.' });

export const AlertChoices = z.object({
  showsPreviews: z.boolean(),
  hasQuietHours: z.boolean(),
  quietFrom: TimeOfDay,
  quietUntil: TimeOfDay,
  /** Where the person last opened the app. */
  zone: Zone,
});

/** In the person's own home, under their id. It lists what is off, so that a new kind starts out on. */
export const AlertSettings = defineKind({
  name: 'alertSettings',
  schema: AlertChoices.extend({ kindsOff: z.array(z.enum(alertKinds)) }),
});
export type AlertSettings = DataOf<typeof AlertSettings>;

const DEFAULTS: AlertSettings = {
  kindsOff: [],
  showsPreviews: true,
  hasQuietHours: false,
  quietFrom: '22:00',
  quietUntil: '07:00',
  zone: 'UTC',
};

export function alertSettingsOf(reader: Reader, personId: PersonId): AlertSettings {
  return reader.get(AlertSettings, mainSpace(personId), personId)?.data ?? DEFAULTS;
}

export const AlertLevel = z.enum(['all', 'mentions', 'none']);
export type AlertLevel = z.infer<typeof AlertLevel>;

/** In the person's own home, under the group's id. */
export const GroupAlerts = defineKind({ name: 'groupAlerts', schema: z.object({ level: AlertLevel }) });

export function alertLevelOf(reader: Reader, groupId: string, personId: PersonId): AlertLevel {
  return reader.get(GroupAlerts, mainSpace(personId), groupId)?.data.level ?? 'all';
}
