import { PlainDate } from '@friends/core/time/localTime';
import { useDates } from '../../session/useDates';

/** The day that an address names, or else today. */
export function useDay(named: string | undefined): string {
  const { today } = useDates();
  return PlainDate.safeParse(named).data ?? today;
}
