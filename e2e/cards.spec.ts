import { randomUUID } from 'node:crypto';
import { createChat } from '@friends/core/chat/chatCommands';
import { sendMessage } from '@friends/core/chat/commands';
import { cancelEvent, deleteEvent } from '@friends/core/events/commands';
import { answerEvent } from '@friends/core/events/answers';
import { nearestPlans } from '@friends/core/events/views';
import { switchTool } from '@friends/core/groups/groupCommands';
import { makeGroup, say } from '@friends/dev/harness/circle';
import { button, chatPath, choose, expect, field, messages, shown, test, title } from './steps';

test('a message becomes an event, whose card is answered in chat and follows it', async ({
  server,
  openAs,
}) => {
  const [ana, bo] = [await server.signIn('Ana'), await server.signIn('Bo')];
  const groupId = await makeGroup(bo, [ana]);
  await bo.act(createChat, { groupId, chatId: randomUUID(), name: 'Food' });
  await say(bo, groupId, 'Taco night');
  const page = await openAs('Ana', chatPath(groupId));
  const cards = messages(page).getByRole('group', { name: 'Event: Taco night' });

  await button(page.getByRole('article').filter({ hasText: 'Taco night' }), 'Message options').click();
  await choose(page, 'Make an event');
  await expect(field(page, 'Title')).toHaveValue('Taco night');
  await button(page, 'Create and send').click();
  await expect(button(page, 'In reply to Bo: Taco night')).toBeVisible();
  await expect(cards).toContainText('1 going');

  const plans = () => nearestPlans(bo.view, [groupId], Date.now(), 'UTC');
  await expect.poll(plans).toHaveLength(1);
  const ref = { groupId, eventId: plans()[0].event.id };
  await bo.act(answerEvent, { ...ref, occurrence: plans()[0].occurrence.key, answer: 'going' });
  await cards.getByRole('radio', { name: 'Maybe' }).click();
  await expect(cards).toContainText('1 going · 1 maybe');

  await button(cards, /^Taco night/).click();
  await button(page, 'Event options').click();
  await choose(page, 'Show in chat', 'Food');
  await expect(title(page)).toHaveText('Food');
  await button(page, 'Add to the chat').click();
  await choose(page, 'Event', /^Taco night/);
  await expect(cards).toHaveCount(2);

  await bo.act(cancelEvent, ref);
  await expect(shown(cards, 'This event is cancelled')).toHaveCount(2);
  await expect(cards.getByRole('radio')).toHaveCount(0);
  await bo.act(switchTool, { groupId, tool: 'calendar', on: false });
  await expect(shown(page, 'Event hidden: its tool is switched off')).toHaveCount(2);
  await bo.act(deleteEvent, ref);
  await expect(shown(page, 'This event was deleted')).toHaveCount(2);
  const chatId = page.url().split('/').at(-1);
  await bo.act(sendMessage, {
    groupId,
    chatId,
    messageId: randomUUID(),
    text: '',
    card: { kind: 'group', id: groupId },
  });
  await expect(shown(page, 'Update the app to see this')).toBeVisible();
});
