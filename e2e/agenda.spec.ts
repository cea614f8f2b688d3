import { randomUUID } from 'node:crypto';
import { addChild } from '@friends/core/children/commands';
import { makeGroup } from '@friends/dev/harness/circle';
import { nextMonth, plan } from './agendaSteps';
import { button, choose, expect, mainTab, shown, test, title } from './steps';

/** Next month, Ana's choir clashes with Bo's quiz on the 15th, in the middle of her trip. */
async function fillAgenda(server) {
  const [ana, bo] = await Promise.all([server.signIn('Ana'), server.signIn('Bo')]);
  const groupId = await makeGroup(bo, [ana]);
  await plan(ana, ana.personId, 'Choir', { start: `${nextMonth(15)}T19:00`, end: `${nextMonth(15)}T21:00` });
  await plan(ana, groupId, 'Trip', { start: nextMonth(14), end: nextMonth(16) });
  await plan(bo, groupId, 'Quiz', { start: `${nextMonth(15)}T20:00` });
  const birthday = { month: Number(nextMonth(16).slice(5, 7)), day: 16, year: null };
  await ana.act(addChild, { childId: randomUUID(), name: 'Kim', birthday });
  return { ana, bo, groupId };
}

test('my calendar goes by month, week and day, by keyboard too, and remembers which', async ({
  server,
  openAs,
}) => {
  await fillAgenda(server);
  const page = await openAs('Ana', '/', { locale: 'en-US', viewport: { width: 320, height: 640 } });
  const view = (name) => page.getByRole('radio', { name, exact: true });
  const days = page.getByRole('radiogroup', { name: /\d{4}/ }).getByRole('radio');
  await mainTab(page, 'To-do').click();
  await page.getByRole('tab', { name: 'Calendar' }).click();
  await view('Month').click();
  await expect(days.first()).toHaveAccessibleName(/^Sunday/);
  await button(page, 'Next month').click();
  await page.getByRole('radio', { name: '3 plans: Trip, Choir, Quiz' }).click();
  await expect(button(page, /^Quiz.*Clashes with Choir/)).toBeVisible();
  await page.keyboard.press('ArrowRight');
  await expect(page.getByRole('radio', { name: / 16, /, checked: true })).toBeFocused();
  await expect(button(page, /^Kim’s birthday/)).toBeVisible();
  await page.keyboard.press('PageDown');
  await expect(page.getByRole('radio', { name: / 16, .*nothing planned/ })).toBeFocused();
  await page.keyboard.press('PageUp');

  await button(page, 'Add to this day').click();
  await expect(page.getByLabel('Starts, date')).toHaveValue(nextMonth(16));
  await button(page, 'Back').click();
  await button(page, 'Today').click();
  await expect(page.getByRole('radio', { name: 'today' })).toBeChecked();

  await view('Week').click();
  await button(page, /go to a date$/).click();
  await choose(page, 'Next month');
  await page.getByRole('radio', { name: / 15, / }).click();
  await button(page, /^Choir, Quiz: overlapping/).click();
  await choose(page, /Quiz/);
  await expect(title(page)).toHaveText('Quiz');
  await button(page, 'Back').click();
  await button(page, /15, 3 plans/).click();
  const [choir, quiz] = [
    await button(page, /^Choir/).boundingBox(),
    await button(page, /^Quiz/).boundingBox(),
  ];
  expect(quiz.x).toBeGreaterThanOrEqual(choir.x + choir.width - 1);
  expect(quiz.y).toBeCloseTo(choir.y + choir.height / 2, 0);

  await button(page, /^Trip/).click();
  await expect(title(page)).toHaveText('Trip');
  await page.goto('/todo');
  await expect(view('Day')).toBeChecked();
});

test('Planning marks clashes and invitations, takes answers, filters, and goes on as one scrolls', async ({
  server,
  openAs,
}) => {
  const { ana, bo, groupId } = await fillAgenda(server);
  await plan(ana, ana.personId, 'Walk', {
    start: `${nextMonth(17)}T07:00`,
    repeat: { unit: 'day', every: 4 },
  });
  await plan(bo, groupId, 'Reunion', { start: '2099-07-06T19:00' });
  const page = await openAs('Ana');
  const filter = (name) => page.getByRole('checkbox', { name });
  const rows = page.getByRole('button', { name: /^(Trip|Choir|Quiz|Kim|Walk|Reunion)/ });
  const listed = async () => (await rows.allInnerTexts()).map((text) => text.split('\n')[0]).sort();

  await button(page, 'Planning').click();
  await button(page, /^Choir.*Clashes with Quiz/).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 10_000);
    await expect(button(page, 'Going? Reunion')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });

  await filter('Needs an answer').click();
  await expect.poll(listed).toEqual(['Quiz', 'Reunion']);
  await filter('Clashes').click();
  await expect.poll(listed).toEqual(['Quiz']);
  await button(page, 'Going? Quiz').click();
  await choose(page, 'No');
  await button(page, 'Show everything').click();
  await expect(button(page, /^Quiz Not going/)).toBeVisible();
  await expect(shown(page, /Clashes with/)).toHaveCount(0);

  await button(page, 'Group').click();
  await page.getByRole('radio', { name: 'Flat' }).click();
  await expect.poll(listed).toEqual(['Quiz', 'Reunion', 'Trip']);
  await button(page, 'Flat').click();
  await page.getByRole('radio', { name: 'All groups' }).click();
  await button(page, 'Kind').click();
  await page.getByRole('radio', { name: 'Birthdays' }).click();
  await expect.poll(listed).toEqual(['Kim’s birthday']);
});
