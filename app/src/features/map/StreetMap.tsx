import { Camera, GeoJSONSource, Layer, LogManager, Map, Marker } from '@maplibre/maplibre-react-native';
import { type ReactNode, useEffect, useMemo } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../ui/theme';
import { toLngLat, toPoint, ZOOM } from './camera';
import type { StreetMapProps } from './Drawing';
import { MarkerTarget } from './MarkerTarget';
import { shapeLayers, shapeSources } from './shapes';

const EASE_MS = 500;

// MapLibre Native has no event for a tile that fails, and counts it as drawn. Only its log tells.
const onTileFailure = new Set<() => void>();
LogManager.onLog(({ message }) => {
  const isTileFailure = /Failed to load (tile|source)/.test(message);
  if (isTileFailure) for (const listener of onTileFailure) listener();
  return isTileFailure;
});

export function StreetMap({
  mapStyle,
  camera,
  markers,
  line,
  circles,
  isAnimated,
  onMove,
  onPress,
  onDrawn,
  onFailed,
}: StreetMapProps): ReactNode {
  const layers = shapeLayers(useTheme().colors.accent);
  const sources = useMemo(() => shapeSources(line, circles), [line, circles]);
  const styleJson = useMemo(() => JSON.stringify(mapStyle), [mapStyle]);
  useEffect(() => {
    onTileFailure.add(onFailed);
    return () => void onTileFailure.delete(onFailed);
  }, [onFailed]);

  return (
    <Map
      mapStyle={styleJson}
      // Unlike the default, it follows a card's round corners and a screen's transition.
      androidView="texture"
      attribution={false}
      logo={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      onPress={({ nativeEvent }) => onPress?.(toPoint(nativeEvent.lngLat))}
      onRegionDidChange={({ nativeEvent: { userInteraction, center, zoom } }) =>
        userInteraction && onMove({ ...toPoint(center), zoom })
      }
      onDidFinishRenderingMapFully={onDrawn}
      onDidFailLoadingMap={onFailed}
    >
      <Camera
        center={toLngLat(camera)}
        zoom={Math.max(0, camera.zoom)}
        maxZoom={ZOOM.max}
        easing={isAnimated ? 'ease' : undefined}
        duration={isAnimated ? EASE_MS : 0}
      />
      {Object.entries(sources).map(([id, data]) => (
        <GeoJSONSource key={id} id={id} data={data}>
          {layers
            .filter(({ source }) => source === id)
            .map((layer) => (
              <Layer key={layer.id} {...layer} />
            ))}
        </GeoJSONSource>
      ))}
      {markers.map((marker) => (
        <Marker
          key={marker.id}
          id={marker.id}
          lngLat={toLngLat(marker.point)}
          offset={marker.offset}
          onPress={(event) => {
            event.stopPropagation();
            marker.onPress?.();
          }}
        >
          {/* The map hears the finger. The target within is for screen readers. */}
          <View collapsable={false} onStartShouldSetResponderCapture={() => true}>
            <MarkerTarget marker={marker} />
          </View>
        </Marker>
      ))}
    </Map>
  );
}
