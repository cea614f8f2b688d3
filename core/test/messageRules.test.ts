import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  deleteMessage,
  editMessage,
  markRead,
  react,
  removeAttachment,
  sendMessage,
} from '../src/chat/commands';
import { shortName } from '../src/chat/gist';
import { isMuted, muteChat } from '../src/chat/mutes';
import { pinMessage, pinsIn } from '../src/chat/pins';
import { MAX_PINS } from '../src/limits';
import { closePoll, vote, votersOf } from '../src/chat/polls';
import { Message } from '../src/chat/rows';
import { readersOf } from '../src/chat/views';
import { chatSpace } from '../src/sync/space';
import { NOW, setTable } from './table';

function setChat() {
  const table = setTable();
  const { run, newId, reader, groupId } = table;
  function send(author, input = {}) {
    const messageId = newId();
    run(author, sendMessage, { chatId: groupId, messageId, text: 'Hello', ...input });
    return messageId;
  }
  return { ...table, send, rowOf: (id) => reader.get(Message, chatSpace(groupId), id) };
}

test('each person’s last vote and last reaction count, once', () => {
  const anyStep = fc.record({
    person: fc.nat(2),
    choices: fc.array(fc.nat(2), { maxLength: 4 }),
    emoji: fc.constantFrom('👍🏽', '👨‍👩‍👧', '🇳🇱', null),
  });
  fc.assert(
    fc.property(fc.array(anyStep), (steps) => {
      const { run, send, rowOf, ana, bo, cleo } = setChat();
      const messageId = send(ana, { poll: { options: ['A', 'B', 'C'], allowsMany: true } });
      const last = new Map();
      for (const { person, ...input } of steps) {
        for (const command of [vote, react]) run([ana, bo, cleo][person], command, { messageId, ...input });
        last.delete([ana, bo, cleo][person]);
        last.set([ana, bo, cleo][person], input);
      }
      const { poll, reactions = [] } = rowOf(messageId).data;
      const whoChose = (option) => [...last.keys()].filter((id) => last.get(id).choices.includes(option));
      expect(votersOf(poll)).toEqual([0, 1, 2].map(whoChose));
      expect(reactions).toEqual(
        [...last].flatMap(([personId, { emoji }]) => (emoji ? { personId, emoji } : [])),
      );
    }),
    { seed: 3 },
  );
});

test('a poll takes one choice unless it allows many, none once closed, and keeps its question', () => {
  const { run, send, ana, bo } = setChat();
  const messageId = send(ana, { poll: { options: ['A', 'B'], allowsMany: false } });
  const votes = (choices) => run(bo, vote, { messageId, choices }).refusal;
  expect([[0, 1], [2], [1]].map(votes)).toEqual(['invalid', 'invalid', undefined]);
  expect(run(ana, editMessage, { messageId, text: 'Something else?' }).refusal).toBe('not_allowed');
  run(ana, closePoll, { messageId, isClosed: true });
  expect(votes([0])).toBe('poll_closed');
});

test('deleting leaves nothing of a message: not its files, reactions, mentions or pin', () => {
  const { run, send, rowOf, reader, groupId, newId, ana, bo, cleo } = setChat();
  const file = {
    id: `${bo}_${newId()}`,
    posterId: `${bo}_${newId()}`,
    type: 'video',
    name: 'a.mp4',
    bytes: 1,
  };
  const messageId = send(bo, {
    text: '@Ana',
    mentions: [{ personId: ana, name: 'Ana' }],
    attachments: [file],
  });
  run(cleo, react, { messageId, emoji: '🎉' });
  run(cleo, pinMessage, { messageId, isPinned: true });
  const { fileChanges } = run(ana, deleteMessage, { messageId });
  expect(rowOf(messageId).data).toEqual({ authorId: bo, at: NOW, text: '', deleted: true, deletedBy: ana });
  expect(fileChanges).toMatchObject([file.id, file.posterId].map((fileId) => ({ fileId, isNamed: false })));
  expect(pinsIn(reader, groupId)).toEqual([]);
});

test('a mention counts only while the text shows it', () => {
  const { run, send, rowOf, ana, bo, cleo } = setChat();
  const mentions = [
    { personId: bo, name: 'Bo' },
    { personId: cleo, name: 'Cleo' },
  ];
  const messageId = send(ana, { text: 'Hi @Bo', mentions });
  expect(rowOf(messageId).data.mentions).toEqual([mentions[0]]);
  run(ana, editMessage, { messageId, text: 'Hi' });
  expect(rowOf(messageId).data.mentions).toEqual([]);
});

test('“seen by” counts reading and writing, and nobody who joined later', () => {
  const { run, send, rowOf, reader, admit, groupId, ana, bo, cleo } = setChat();
  const message = rowOf(send(ana));
  admit('Dev', true);
  const seen = () =>
    Object.fromEntries(readersOf(reader, message).map(({ personId, hasSeen }) => [personId, hasSeen]));
  expect(seen()).toEqual({ [bo]: false, [cleo]: false });
  run(bo, markRead, { chatId: groupId, upTo: message.sort });
  send(cleo);
  expect(seen()).toEqual({ [bo]: true, [cleo]: true });
});

test('pins are limited, but those from before joining don’t stop a newcomer', () => {
  const { run, send, admit, ana } = setChat();
  const pin = (person) => run(person, pinMessage, { messageId: send(ana), isPinned: true }).refusal;
  for (let count = 0; count < MAX_PINS; count++) pin(ana);
  expect([pin(ana), pin(admit('Dev'))]).toEqual(['too_many_pins', undefined]);
});

test('a mute ends on time, and is only its own person’s', () => {
  const { run, reader, groupId, ana, bo } = setChat();
  const chat = { groupId, chatId: groupId };
  const written = run(bo, muteChat, { ...chat, until: NOW + 10 }).written();
  expect(written.map(({ space }) => space)).toEqual([`${bo}/main`]);
  expect([
    isMuted(reader, chat, bo, NOW + 9),
    isMuted(reader, chat, bo, NOW + 10),
    isMuted(reader, chat, ana, NOW),
  ]).toEqual([true, false, false]);
});

test('a message loses its files one by one, and is deleted once it says nothing', () => {
  const { run, send, rowOf, newId, bo, cleo } = setChat();
  const photo = () => ({ id: `${bo}_${newId()}`, type: 'photo', name: 'photo.jpg', bytes: 1 });
  for (const text of ['', 'Day one']) {
    const [wrong, right] = [photo(), photo()];
    const messageId = send(bo, { text, attachments: [wrong, right] });
    expect(run(cleo, removeAttachment, { messageId, fileId: right.id }).refusal).toBe('not_allowed');
    for (const _twice of [1, 2]) run(bo, removeAttachment, { messageId, fileId: wrong.id });
    expect(rowOf(messageId).data.attachments).toEqual([right]);
    run(bo, removeAttachment, { messageId, fileId: right.id });
    expect(rowOf(messageId).data).toEqual({ authorId: bo, at: NOW, text, deleted: text ? undefined : true });
  }
});

test.each([
  ['Ana de Vries', 'Ana de Vries'],
  ['Anastasia Wolfeschlegel', 'Anastasia'],
  ['Dr Bo Smith-Jones', 'Dr Bo'],
  ['Wolfeschlegelsteinhausen', 'Wolfeschleg…'],
  ['Deleted person', 'Deleted person'],
])('%s is %s before a message', (name, short) => expect(shortName(name)).toBe(short));
