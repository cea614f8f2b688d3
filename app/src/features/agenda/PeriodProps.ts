import type { AgendaEntry } from '@friends/core/agenda/entries';
import type { Days } from '@friends/core/time/days';

/** What the views of a day, a week and a month are given. */
export interface PeriodProps {
  /** Those on `days`, earliest first. */
  entries: readonly AgendaEntry[];
  days: Days;
  /** The one that is picked. */
  day: string;
  showsGroup: boolean;
  onPick: (day: string) => void;
  onOpenDay: (day: string) => void;
  /** On a plain date, or at a local time. */
  onAdd?: (start: string) => void;
}
