import { DINNER } from '@friends/dev/harness/circle';
import { expect, test } from 'vitest';
import { createChat } from '../src/chat/chatCommands';
import { createEvent } from '../src/events/commands';
import { switchTool } from '../src/groups/groupCommands';
import { removeMember } from '../src/groups/memberCommands';
import { groupOf } from '../src/groups/rows';
import { findItems, listItems } from '../src/search/items';
import { parseQuery } from '../src/search/match';
import { NOW, setTable } from './table';

test('each feature’s items are found, by title first, unless they are gone or switched off', () => {
  const { reader, run, newId, groupId, ana, cleo } = setTable();
  function find(typed, toolsOff = []) {
    const lists = listItems({ reader, groups: [groupOf(reader, groupId)], me: ana, now: NOW }, toolsOff);
    const found = findItems(parseQuery(typed), lists);
    return Object.fromEntries(found.map(({ heading, items }) => [heading, items.map(({ title }) => title)]));
  }
  const plan = (title, day, placeName = '') =>
    run(ana, createEvent, {
      eventId: newId(),
      details: { ...DINNER, title, placeName, time: { ...DINNER.time, start: `${day}T19:00` } },
    });
  plan('Dinner', '2027-02-01', 'At Cléo’s');
  plan('Cleo turns 29', '2026-05-01');
  plan('Cleo turns 30', '2027-05-01');
  run(ana, createChat, { chatId: newId(), name: 'Gift for Cleo' });

  const Events = ['Cleo turns 30', 'Cleo turns 29', 'Dinner'];
  expect(find('cleo')).toEqual({ Chats: ['Gift for Cleo'], People: ['Cleo'], Events });
  expect(find("cleo's dinner")).toEqual({ Events: ['Dinner'] });
  expect(find('flat')).toEqual({ Groups: ['Flat'], Chats: ['Flat'] });
  expect(find('cleo', ['chat'])).toEqual({ People: ['Cleo'], Events });
  run(ana, switchTool, { tool: 'calendar', on: false });
  run(ana, removeMember, { personId: cleo });
  expect(find('cleo')).toEqual({ Chats: ['Gift for Cleo'] });
});
