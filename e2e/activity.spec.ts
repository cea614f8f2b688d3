import { randomUUID } from 'node:crypto';
import { addToAlbum } from '@friends/core/albums/commands';
import { createEvent } from '@friends/core/events/commands';
import { DINNER, makeGroup, promisedPhoto } from '@friends/dev/harness/circle';
import { button, expect, groupCard, shown, test, title } from './steps';

test('activity shows on Home and Overview, and its list goes back to the group’s start', async ({
  server,
  openAs,
}) => {
  const [ana, bo] = [await server.signIn('Ana'), await server.signIn('Bo')];
  const groupId = await makeGroup(ana, [bo]);
  for (let count = 0; count < 60; count++)
    bo.run(addToAlbum, {
      groupId,
      albumId: groupId,
      items: [{ itemId: randomUUID(), file: promisedPhoto(bo) }],
    });
  await bo.sent();
  const page = await openAs('Ana');

  await bo.act(createEvent, { groupId, eventId: randomUUID(), details: DINNER });
  await button(page, /^Bo planned Dinner Flat/).click();
  await expect(title(page)).toHaveText('Dinner');
  await button(page, 'Back').click();
  await groupCard(page, 'Flat').click();
  await expect(button(page, /^Bo planned Dinner Today/)).toBeVisible();
  await button(page, 'All activity').click();
  await expect(shown(page, 'Bo added 60 photos')).toBeVisible();
  await expect(shown(page, 'You created the group')).toBeVisible();
});
