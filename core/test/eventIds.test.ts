import { DINNER } from '@friends/dev/harness/circle';
import { expect, test } from 'vitest';
import { createEvent } from '../src/events/commands';
import { setTable } from './table';

test('an event can’t take its group’s id, and with it the group’s album', () => {
  const { run, groupId, bo } = setTable();
  expect(run(bo, createEvent, { eventId: groupId, details: DINNER }).refusal).toBe('already_exists');
});
