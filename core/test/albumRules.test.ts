import { expect, test } from 'vitest';
import { Activity } from '../src/activity/rows';
import { storyOf } from '../src/activity/views';
import { addToAlbum, deleteFromAlbum, linkAlbum } from '../src/albums/commands';
import { PastedLink } from '../src/albums/pastedLink';
import { eventAlbums, itemCount, itemsOf } from '../src/albums/views';
import { createEvent, deleteEvent } from '../src/events/commands';
import { model } from '../src/features';
import { mainSpace } from '../src/sync/space';
import { DAY } from '../src/time/durations';
import { NOW, setTable } from './table';

function setAlbum() {
  const table = setTable();
  const { run, newId, bo, groupId } = table;
  function add(takenAts, albumId = groupId) {
    const items = Object.entries(takenAts).map(([name, takenAt]) => ({
      itemId: newId(),
      file: { id: `${bo}_${newId()}`, type: 'photo', name, bytes: 1, state: 'ready' },
      takenAt,
    }));
    return run(bo, addToAlbum, { albumId, items });
  }
  return { ...table, add, items: () => itemsOf(table.reader, { groupId, albumId: groupId }) };
}

test('an album is in order of time taken, and a missing or impossible time counts as now', () => {
  const { add, items } = setAlbum();
  add({
    old: NOW - 900 * DAY,
    future: NOW + 400 * DAY,
    recent: NOW - DAY,
    unknown: undefined,
    before1970: -5,
  });
  expect(items().map(({ sort }) => (NOW - sort) / DAY)).toEqual([0, 0, 0, 1, 900]);
});

test('only the server says that a file has arrived, and what it found replaces what was claimed', () => {
  const { run, add, items, bo } = setAlbum();
  add({ photo: NOW });
  const [{ space, kind, id, data }] = items();
  expect(data.file.state).toBeUndefined();
  const settlement = {
    space,
    kind,
    id,
    fileId: data.file.id,
    facts: { state: 'ready', bytes: 77, width: 3 },
  };
  run(bo, model.settleFile, settlement);
  expect(items()[0].data.file).toEqual({ ...data.file, ...settlement.facts });
  expect(run(bo, model.settleFile, settlement).written()).toEqual([]);
});

test.each(['javascript:alert(1)', 'data:text/html,hi', 'https://bank.example@evil.example', 'https://'])(
  'an album can’t link to %s',
  (url) => {
    const { groupId } = setTable();
    expect(linkAlbum.input.safeParse({ groupId, albumId: groupId, url }).success).toBe(false);
  },
);

test('activity is worded for its reader, and says nothing of an event once that is deleted', () => {
  const { run, add, reader, newId, groupId, ana, bo } = setAlbum();
  const eventId = newId();
  const time = { start: '2027-07-06T19:00', end: null, zone: 'Europe/Amsterdam' };
  run(ana, createEvent, { eventId, details: { title: 'Tacos', time, placeName: '', description: '' } });
  add({ a: NOW, b: NOW }, eventId);
  const told = () =>
    reader.list(Activity, mainSpace(groupId)).flatMap((row) => storyOf(reader, row, bo)?.sentence ?? []);
  const opening = ['Ana created the group', 'You joined', 'Cleo joined'];
  expect(told()).toEqual([...opening, 'Ana planned Tacos', 'You added 2 photos to Tacos']);
  run(ana, deleteEvent, { eventId });
  expect(told()).toEqual(opening);
  expect(add({ late: NOW }, eventId).refusal).toBe('not_found');
});

test('an event’s album is listed with its count for as long as it holds something', () => {
  const { run, add, reader, newId, groupId, ana, bo } = setAlbum();
  const plan = (title, start) => {
    const eventId = newId();
    const time = { start, end: null, zone: 'Europe/Amsterdam' };
    run(ana, createEvent, { eventId, details: { title, time, placeName: '', description: '' } });
    return eventId;
  };
  const [walk, tacos] = [plan('Walk', '2027-08-01T10:00'), plan('Tacos', '2027-07-06T19:00')];
  plan('No photos', '2027-09-01T10:00');
  add({ a: NOW, b: NOW }, tacos);
  add({ c: NOW }, walk);
  add({ d: NOW });
  const listed = () => eventAlbums(reader, groupId).map(({ title, count }) => `${title} ${count}`);
  expect(listed()).toEqual(['Walk 1', 'Tacos 2']);

  const [first, second] = itemsOf(reader, { groupId, albumId: tacos }).map(({ id }) => id);
  run(bo, deleteFromAlbum, { albumId: tacos, itemIds: [first, first, newId()] });
  expect(listed()).toEqual(['Walk 1', 'Tacos 1']);
  run(bo, deleteFromAlbum, { albumId: tacos, itemIds: [first, second] });
  expect(listed()).toEqual(['Walk 1']);
  run(ana, deleteEvent, { eventId: walk });
  expect(itemCount(reader, { groupId, albumId: walk })).toBe(0);
});

test.each([
  ['photos.app.goo.gl/Ab3', 'https://photos.app.goo.gl/Ab3'],
  [' \u200bwww.icloud.com/sharedalbum/#B0a \n', 'https://www.icloud.com/sharedalbum/#B0a'],
  ['Look at Lisbon! https://photos.app.goo.gl/Ab3.', 'https://photos.app.goo.gl/Ab3'],
  ['<https://nas.example:5001/a?k=1>', 'https://nas.example:5001/a?k=1'],
  ['https://example.com/Lisbon_(2027)', 'https://example.com/Lisbon_(2027)'],
  ['javascript:alert(document.cookie)', undefined],
  ['ana@example.com', undefined],
  ['our album', undefined],
])('the pasted link %j is %s', (pasted, url) => {
  expect(PastedLink.safeParse(pasted).data).toBe(url);
});
