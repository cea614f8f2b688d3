import { Line } from '@friends/core/phrases/Line';
import { takeTiming } from '@friends/core/phrases/timing';
import { Zone } from '@friends/core/time/localTime';
import { inputLines } from './input';
import type { Reader } from './Reader';

export const readTasks: Reader = {
  kind: 'task',
  parameters: ['NOW', 'ZONE'],
  async *read([instant = '', zone = '']) {
    const now = Date.parse(instant);
    if (Number.isNaN(now) || !Zone.safeParse(zone).success) {
      yield { error: 'Give an instant such as 2027-01-09T12:00Z, and a zone such as Europe/Amsterdam' };
      return;
    }
    for await (const typed of inputLines()) {
      const line = new Line(typed);
      const timing = takeTiming(line, { now, zone });
      yield { title: line.rest(), ...timing };
    }
  },
};
