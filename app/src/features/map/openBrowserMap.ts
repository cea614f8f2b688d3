import type * as MapLibre from 'maplibre-gl';
import { toLngLat, toPoint, ZOOM } from './camera';
import type { StreetMapProps } from './Drawing';

// See scripts/mapLibreFiles.ts.
const served = (name: string): string => `/maplibre/${name}`;
export const MAPLIBRE_CSS = served('maplibre-gl.css');

export interface BrowserMap {
  map: MapLibre.Map;
  createMarker: () => MapLibre.Marker;
  /** The person is moving it just now. */
  isHeld: () => boolean;
}

/** Rejects if the library can't be fetched, or the browser has no WebGL. */
export async function openBrowserMap(
  container: HTMLElement,
  props: () => StreetMapProps,
  closing: AbortSignal,
): Promise<BrowserMap> {
  const library: typeof MapLibre = await import(/* @metro-ignore */ served('maplibre-gl.mjs'));
  closing.throwIfAborted();
  library.setWorkerUrl(served('maplibre-gl-worker.mjs'));

  const { camera, isStill } = props();
  const map = new library.Map({
    container,
    center: toLngLat(camera),
    zoom: camera.zoom,
    minZoom: ZOOM.min,
    maxZoom: ZOOM.max,
    maxPitch: 0,
    dragRotate: false,
    interactive: !isStill,
    attributionControl: false,
  });
  closing.addEventListener('abort', () => map.remove());
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  // Not the landmark that MapLibre makes it: a screen may have two maps.
  map.getCanvas().role = 'application';
  reportTiles(map, props);

  let isHeld = false;
  map.on('movestart', ({ originalEvent }) => (isHeld ||= Boolean(originalEvent)));
  map.on('moveend', () => {
    if (isHeld) props().onMove({ ...toPoint(map.getCenter().toArray()), zoom: map.getZoom() });
    isHeld = false;
  });
  map.on('click', ({ originalEvent, lngLat }) => {
    if (originalEvent.target === map.getCanvas()) props().onPress?.(toPoint(lngLat.toArray()));
  });

  return {
    map,
    createMarker: () => new library.Marker({ element: document.createElement('div') }),
    isHeld: () => isHeld,
  };
}

/** One missing tile is a gap. The map has failed when it comes to rest with errors and no new tile. */
function reportTiles(map: MapLibre.Map, props: () => StreetMapProps): void {
  let hasTile = false;
  let hasError = false;
  map.on('sourcedata', ({ tile, sourceId }) => {
    if (!tile || !(sourceId in props().mapStyle.sources)) return;
    hasTile = true;
    props().onDrawn();
  });
  map.on('error', () => {
    hasError = true;
    // An error alone draws no frame, and so would not bring the map to rest.
    map.triggerRepaint();
  });
  map.on('idle', () => {
    if (hasError && !hasTile) props().onFailed();
    hasTile = hasError = false;
  });
}
