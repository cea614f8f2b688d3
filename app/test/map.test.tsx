import { expect, jest, test } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { cameraFor, pixelOf, projectionOf } from '../src/features/map/camera';
import { recolour } from '../src/features/map/recolour';
import { spread } from '../src/features/map/spread';
import { StreetMap } from '../src/features/map/StreetMap';
import { themes } from '../src/ui/theme';
import { logFromMap } from './native/map';

const SIZE = { width: 390, height: 500 };
const CAFE = { lat: 52.37, lng: 4.89 };

test.each([
  ['two streets', [CAFE, { lat: 52.38, lng: 4.9 }], 12],
  [
    'both sides of the date line',
    [
      { lat: -18.1, lng: 178.4 },
      { lat: -13.8, lng: -171.8 },
    ],
    3,
  ],
  [
    'a pole',
    [
      { lat: 90, lng: 0 },
      { lat: 78.2, lng: 15.6 },
    ],
    1,
  ],
])('a map of %s shows them closely, and clear of what covers its edges', (_, points, leastZoom) => {
  const camera = cameraFor(points, SIZE, { top: 150 }, 15);
  expect(camera.zoom).toBeGreaterThan(leastZoom);
  for (const [x, y] of points.map((point) => pixelOf(projectionOf(camera, SIZE), point)))
    expect([x > 0 && x < SIZE.width, y > 150 && y < SIZE.height]).toEqual([true, true]);
});

test('markers on one spot move aside, or all but the first are left out', () => {
  const markers = ['a', 'b', 'c'].map((id) => ({ id, point: CAFE, onPress() {} }));
  const projection = projectionOf({ ...CAFE, zoom: 15 }, SIZE);
  expect(new Set(spread(markers, projection, 'moveAside').map(({ offset }) => offset.join())).size).toBe(3);
  expect(spread(markers, projection, 'leaveOut').map(({ id }) => id)).toEqual(['a']);
});

test('a style’s colours follow the theme, also within expressions, and its data stays', () => {
  const style = JSON.stringify({
    paint: { 'fill-color': ['match', ['get', 'class'], 'tan', '#f00', 'hsl(0, 0%, 100%)'] },
  });
  const [grey, dark] = [themes.monochrome, themes.dark].map(
    (theme) => recolour(style, theme).paint['fill-color'],
  );
  expect(grey).toEqual(['match', ['get', 'class'], 'tan', 'rgba(77,77,77,1)', 'rgba(255,255,255,1)']);
  expect(dark.at(-1)).toBe('rgba(20,20,20,1)');
});

test('the phone’s map places markers longitude first, and reports presses, drags and failed tiles', () => {
  const [onMarker, onPress, onMove, onFailed] = Array.from({ length: 4 }, () => jest.fn());
  const marker = { id: 'bo', point: CAFE, label: 'Bo', offset: [0, 0], onPress: onMarker };
  const drawing = { camera: { ...CAFE, zoom: 15 }, markers: [marker], line: [], circles: [] };
  render(<StreetMap {...drawing} {...{ onPress, onMove, onFailed }} mapStyle={{}} />);
  fireEvent(screen.root, 'layout');
  const native = (prop) =>
    screen.root.find(({ type, props }) => typeof type === 'string' && prop in props).props;

  expect(native('lngLat').lngLat).toEqual([4.89, 52.37]);
  native('lngLat').onPress({ stopPropagation() {} });
  native('mapStyle').onPress({ nativeEvent: { lngLat: [190, 52] } });
  for (const userInteraction of [false, true])
    native('mapStyle').onRegionDidChange({ nativeEvent: { center: [5, 52], zoom: 9, userInteraction } });
  logFromMap('Failed to load tile 14/8414/5384=>14 for source openmaptiles: HTTP status code 500');
  expect([onMarker, onPress, onMove, onFailed].map(({ mock }) => mock.calls)).toEqual([
    [[]],
    [[{ lat: 52, lng: -170 }]],
    [[{ lat: 52, lng: 5, zoom: 9 }]],
    [[]],
  ]);
});
