import { SAMPLE_PLACES } from '@friends/dev/demo/places';
import { makeGroup } from '@friends/dev/harness/circle';
import { befriend } from '@friends/dev/harness/friends';
import { saveListings } from '@friends/server/places/listings';
import { button, choose, expect, field, shown, test, title } from './steps';

const DOWN_THE_ROAD = {
  locale: 'en-IE',
  permissions: ['geolocation'],
  geolocation: { latitude: 52.3664, longitude: 4.89 },
};

test('an event’s place is picked, leads to directions and friends’ tips, and can be typed offline', async ({
  server,
  openAs,
}) => {
  const devices = [await server.signIn('Ana'), await server.signIn('Bo')];
  const groupId = await makeGroup(devices[0], [devices[1]]);
  await befriend(...devices, groupId);
  await saveListings(server.pool, Object.values(SAMPLE_PLACES));

  const ana = await openAs('Ana', `/groups/${groupId}/events/new`, DOWN_THE_ROAD);
  await field(ana, 'Title').fill('Coffee');
  await button(ana, 'Place: None').click();
  await ana.getByRole('searchbox').fill('cafe cor');
  await choose(ana, /^Corner Café.*400 m/);
  await button(ana, 'Create event').click();
  await ana.evaluate(() => (window.open = (address) => (window.opened = address)));
  await button(ana, 'Directions').click();
  expect(await ana.evaluate('opened')).toBe('https://www.openstreetmap.org/directions?to=52.370000,4.890000');

  await button(ana, /^Corner Café.*400 m away/).click();
  await button(ana, 'Leave a tip').click();
  await field(ana, 'Tip for your friends').fill('Try the apple pie');
  await choose(ana, 'Save tip');
  const bo = await openAs('Bo', ana.url());
  await expect(title(bo)).toHaveText('Corner Café');
  await expect(shown(bo, 'Try the apple pie')).toBeVisible();
  await expect(button(bo, 'Tip options')).toBeHidden();

  await button(ana, 'Tip options').click();
  await choose(ana, 'Edit');
  await field(ana, 'Tip for your friends').fill('Try the plum pie');
  await choose(ana, 'Save tip');
  await button(ana, 'Tip options').click();
  await choose(ana, 'Delete');
  await expect(shown(bo, 'No tips yet')).toBeVisible();
  await button(ana, 'Undo').click();
  await expect(shown(bo, 'Try the plum pie')).toBeVisible();

  await ana.context().setOffline(true);
  await button(ana, 'Back').click();
  await button(ana, 'Event options').click();
  await choose(ana, 'Edit event');
  await button(ana, 'Place: Corner Café').click();
  await ana.getByRole('searchbox').fill('The roof');
  await expect(ana.getByRole('dialog').getByRole('status')).toContainText('Can’t reach the server');
  await expect(ana.getByRole('switch', { name: /^Friends and groups can find it/ })).not.toBeChecked();
  await choose(ana, 'Use “The roof”');
  await button(ana, 'Save').click();
  await expect(button(ana, 'The roof')).toBeVisible();
  await expect(button(ana, 'Find this place')).toBeVisible();
});
