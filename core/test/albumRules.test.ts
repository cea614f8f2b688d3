import { expect, test } from 'vitest';
import { Activity } from '../src/activity/rows';
import { storyOf } from '../src/activity/views';
import { addToAlbum, linkAlbum } from '../src/albums/commands';
import { itemsOf } from '../src/albums/views';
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
