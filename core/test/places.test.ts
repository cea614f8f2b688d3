import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createDatePoll, editDatePoll } from '../src/datePolls/commands';
import { chooseTime } from '../src/datePolls/deciding';
import { timeKey } from '../src/datePolls/rows';
import { eventOf } from '../src/events/rows';
import { MAX_TIPS } from '../src/limits';
import { placeIn, placePath } from '../src/places/path';
import { PlaceName } from '../src/places/place';
import { Tip, TipText, TypedPlace } from '../src/places/rows';
import { addTip } from '../src/places/tips';
import { MAX_TYPED_PLACES, shareTypedPlace, typedPlace } from '../src/places/typed';
import { friendsSpace, mainSpace } from '../src/sync/space';
import { setCalendar, timeOf, TUESDAYS } from './calendar';
import { NOW, setTable } from './table';

const CAFE = { id: 'osm-n1', name: 'Corner Café', category: 'cafe', point: { lat: 52.37, lng: 4.89 } };
const OTHER_BRANCH = { ...CAFE, id: 'osm-n2', point: { lat: 52.4, lng: 4.9 } };

test('an edit that sends only a name, as an older app’s does, takes the picked place away', () => {
  const { edit, plans } = setCalendar(timeOf('2027-01-12T19:00', TUESDAYS), {
    placeName: CAFE.name,
    place: CAFE,
  });
  const places = () =>
    plans('2027-01-27').map(({ occurrence }) => [occurrence.placeName, occurrence.place?.id]);
  edit('2027-01-19', 'one', { placeName: 'The roof' });
  edit('2027-01-26', 'one', { title: 'Concert' });
  expect(places()).toEqual([
    [CAFE.name, CAFE.id],
    ['The roof', undefined],
    [CAFE.name, CAFE.id],
  ]);
  edit('2027-01-12', 'all', { place: OTHER_BRANCH });
  expect(places()).toEqual(Array.from({ length: 3 }, () => [CAFE.name, OTHER_BRANCH.id]));
});

test('guests hear of a move to another branch, but not of a name being put on the map', () => {
  const { answer, edit, bo } = setCalendar(timeOf('2027-01-12T19:00'), { placeName: CAFE.name });
  answer(bo, '2027-01-12');
  expect(edit('2027-01-12', 'all', { place: CAFE }).news).toEqual([]);
  expect(edit('2027-01-12', 'all', { place: OTHER_BRANCH }).news).toMatchObject([
    { to: expect.arrayContaining([bo]) },
  ]);
});

test('a date poll hands its place to its event', () => {
  const { run, reader, newId, groupId, ana } = setTable();
  const [pollId, time] = [newId(), timeOf('2027-01-12T19:00')];
  run(ana, createDatePoll, {
    pollId,
    details: { title: 'Coffee', placeName: '', description: '' },
    times: [time],
  });
  run(ana, editDatePoll, { pollId, changes: { place: CAFE } });
  run(ana, chooseTime, { pollId, timeKey: timeKey(time) });
  expect(eventOf(reader, groupId, pollId).data).toMatchObject({ placeName: CAFE.name, place: CAFE });
});

test('a typed name is one place for its author, and the oldest makes room for one too many', () => {
  const { run, reader, ana, bo } = setTable();
  expect(typedPlace(ana, 'Bo’s  Café').id).toBe(typedPlace(ana, "bo's cafe").id);
  expect(typedPlace(ana, 'Home').id).not.toBe(typedPlace(bo, 'Home').id);
  for (let number = 0; number <= MAX_TYPED_PLACES; number++)
    run(ana, shareTypedPlace, { name: `Spot ${number}`, isShared: true });
  run(ana, shareTypedPlace, { name: 'spot 7', isShared: true });
  const kept = reader.list(TypedPlace, mainSpace(ana));
  expect([kept.length, kept[0].data.name]).toEqual([MAX_TYPED_PLACES, 'Spot 1']);
});

test('tips are limited in length and number, and can’t be dated ahead', () => {
  const { run, reader, newId, ana } = setTable();
  expect([' ', 'x'.repeat(280), 'x'.repeat(281)].map((text) => TipText.safeParse(text).success)).toEqual([
    false,
    true,
    false,
  ]);
  const add = () => run(ana, addTip, { tipId: newId(), place: CAFE, text: 'Nice', at: NOW + 1 }).refusal;
  expect(Array.from({ length: MAX_TIPS + 1 }, add).slice(-2)).toEqual([undefined, 'too_many_tips']);
  expect(reader.list(Tip, friendsSpace(ana))[0].data.at).toBe(NOW);
});

test('any place comes back whole from its address', () => {
  const text = fc.string({ unit: 'grapheme' }).filter((name) => PlaceName.safeParse(name).data === name);
  const angle = (max) => fc.integer({ min: -max * 1e7, max: max * 1e7 }).map((steps) => steps / 1e7);
  const point = fc.option(fc.record({ lat: angle(90), lng: angle(180) }), { nil: undefined });
  fc.assert(
    fc.property(fc.record({ name: text, address: text, point }), (fields) => {
      const { searchParams } = new URL(placePath({ ...CAFE, ...fields }), 'https://example.com');
      expect(placeIn({ placeId: CAFE.id, ...Object.fromEntries(searchParams) })).toEqual({
        ...CAFE,
        ...fields,
      });
    }),
    { seed: 9 },
  );
});
