import { recurrence } from '@friends/core/repeats/engine';
import { Zone } from '@friends/core/time/localTime';
import { Temporal } from 'temporal-polyfill';
import type { Reader } from './Reader';

const MAX_STARTS = 2000;

export const readRepeat: Reader = {
  kind: 'repeat',
  parameters: ['LOCAL_START', 'ZONE', 'RRULE', 'COUNT'],
  async *read(args) {
    const [start = '', zone = '', rule = '', count = ''] = args.map((each) => each.trim());
    try {
      yield { starts: startsOf(start, zone, rule, /^\d+$/.test(count) ? Number(count) : NaN) };
    } catch (error) {
      yield { error: error instanceof Error ? error.message : String(error) };
    }
  },
};

function startsOf(start: string, zone: string, rule: string, count: number): string[] {
  if (!Zone.safeParse(zone).success) throw new RangeError(`${zone} is not an IANA time zone`);
  if (Number.isNaN(count)) throw new RangeError('COUNT must be a whole number');
  const isInstant = /[T ][\d:.]+(Z|[+-][\d:]+)$/i.test(start);
  const local = isInstant
    ? Temporal.Instant.from(start).toZonedDateTimeISO(zone).toPlainDateTime().toString()
    : start;
  const starts = recurrence(rule, local, zone).all((_, index) => index < count && index <= MAX_STARTS);
  if (starts.length > MAX_STARTS) throw new RangeError(`Ask for at most ${MAX_STARTS} starts`);
  return starts.map(({ epochMilliseconds }) =>
    Temporal.Instant.fromEpochMilliseconds(epochMilliseconds).toString(),
  );
}
