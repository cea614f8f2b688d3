import { randomUUID } from 'node:crypto';
import { createEvent, editEvent } from '@friends/core/events/commands';
import { eventOf } from '@friends/core/events/rows';
import { switchTool } from '@friends/core/groups/groupCommands';
import { makeGroup } from '@friends/dev/harness/circle';
import { button, choose, expect, field, shown, test, title } from './steps';

const time = { start: '2040-07-06T19:00', end: '2040-07-06T22:00', zone: 'Europe/London' };

async function openDinner(server, openAs) {
  const otherDevice = await server.signIn('Ana');
  const ref = { groupId: await makeGroup(otherDevice), eventId: randomUUID() };
  await otherDevice.act(createEvent, {
    ...ref,
    details: { title: 'Dinner', time, placeName: '', description: '' },
  });
  const page = await openAs('Ana', `/groups/${ref.groupId}/events/${ref.eventId}/2040-07-06`);
  await button(page, 'Event options').click();
  return { page, otherDevice, ref, stored: () => eventOf(otherDevice.view, ref.groupId, ref.eventId)?.data };
}

test('an edit sends only what was changed', async ({ server, openAs }) => {
  const { page, otherDevice, ref, stored } = await openDinner(server, openAs);
  await choose(page, 'Edit event');
  await field(page, 'Title').fill('Feast');
  await otherDevice.act(editEvent, { ...ref, changes: { placeName: 'The roof' } });
  await button(page, 'Save').click();

  await expect(title(page)).toHaveText('Feast');
  await expect.poll(stored).toMatchObject({ title: 'Feast', placeName: 'The roof', time });
});

test('times are in the viewer’s zone, and the end follows the start', async ({ server, openAs }) => {
  const { page } = await openDinner(server, openAs);
  await expect(shown(page, '6 Jul 2040, 20:00–23:00')).toBeVisible();
  await choose(page, 'Edit event');
  // A date that is half typed is empty.
  await page.getByLabel('Starts, date').clear();
  await page.getByLabel('Starts, date').fill('2040-07-08');
  await page.getByLabel('Ends, time').fill('19:00');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('The end must be after the start.');

  await page.getByLabel('Ends, time').fill('21:30');
  await button(page, 'Save').click();
  await expect(shown(page, '8 Jul 2040, 20:00–21:30')).toBeVisible();
});

test('cancelling can be undone, and deleting asks first', async ({ server, openAs }) => {
  const { page, stored } = await openDinner(server, openAs);
  await choose(page, 'Cancel event');
  await expect(shown(page, 'This event is cancelled')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(page.getByRole('radio', { name: 'Going' })).toBeChecked();

  await button(page, 'Event options').click();
  await choose(page, 'Delete event', 'Delete');
  await expect(title(page)).toHaveText('Flat');
  await expect.poll(stored).toBeUndefined();
});

test('an event says why it is gone when the calendar is switched off', async ({ server, openAs }) => {
  const { page, otherDevice, ref } = await openDinner(server, openAs);
  await page.keyboard.press('Escape');
  await otherDevice.act(switchTool, { groupId: ref.groupId, tool: 'calendar', on: false });
  await expect(shown(page, 'This tool is switched off for Flat. Nothing in it was deleted.')).toBeVisible();
});
