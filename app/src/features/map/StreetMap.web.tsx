import type * as MapLibre from 'maplibre-gl';
import { type ReactNode, useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { createPortal } from 'react-dom';
import { useTheme } from '../../ui/theme';
import { toLngLat } from './camera';
import type { PlacedMarker, StreetMapProps } from './Drawing';
import { MarkerTarget } from './MarkerTarget';
import { type BrowserMap, MAPLIBRE_CSS, openBrowserMap } from './openBrowserMap';
import { shapeLayers, shapeSources } from './shapes';

const FILLING = { width: '100%', height: '100%' };

export function StreetMap(props: StreetMapProps): ReactNode {
  const { mapStyle, camera, markers, line, circles } = props;
  const { accent } = useTheme().colors;
  const container = useRef<HTMLDivElement>(null);
  const [opened, setOpened] = useState<BrowserMap>();
  // Without its CSS, markers would lie outside the map.
  const [hasCss, setHasCss] = useState(false);
  const latest = useEffectEvent(() => props);

  useEffect(() => {
    const closing = new AbortController();
    if (hasCss && container.current)
      openBrowserMap(container.current, () => latest(), closing.signal).then(
        setOpened,
        () => closing.signal.aborted || latest().onFailed(),
      );
    return () => closing.abort();
  }, [hasCss]);

  // As text, since a screen may hand in equal shapes with every render.
  const shapes = JSON.stringify(shapeSources(line, circles));
  useEffect(() => {
    const sources = Object.entries(JSON.parse(shapes)).map(([id, data]) => [id, { type: 'geojson', data }]);
    // MapLibre works out what changed.
    opened?.map.setStyle({
      ...mapStyle,
      sources: { ...mapStyle.sources, ...Object.fromEntries(sources) },
      layers: [mapStyle.layers, shapeLayers(accent)].flat(),
    });
  }, [opened, mapStyle, shapes, accent]);

  const { lng, lat, zoom } = camera;
  useEffect(() => {
    if (opened && !opened.isHeld())
      opened.map.easeTo({ center: [lng, lat], zoom, animate: latest().isAnimated });
  }, [opened, lng, lat, zoom]);

  return (
    <>
      <link rel="stylesheet" href={MAPLIBRE_CSS} onLoad={() => setHasCss(true)} onError={props.onFailed} />
      <div ref={container} style={FILLING} />
      {opened && markers.map((marker) => <Marker key={marker.id} on={opened} marker={marker} />)}
    </>
  );
}

function Marker({ on, marker }: { on: BrowserMap; marker: PlacedMarker }): ReactNode {
  const [pin] = useState<MapLibre.Marker>(on.createMarker);
  useLayoutEffect(() => {
    pin.setLngLat(toLngLat(marker.point)).setOffset(marker.offset);
    pin.getElement().style.setProperty('pointer-events', marker.onPress ? 'auto' : 'none');
  }, [pin, marker]);
  useLayoutEffect(() => {
    pin.addTo(on.map);
    return () => void pin.remove();
  }, [pin, on]);
  return createPortal(<MarkerTarget marker={marker} />, pin.getElement());
}
