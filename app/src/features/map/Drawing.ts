import type { Point } from '@friends/core/places/geo';
import type { ReactNode } from 'react';
import type { Camera, Pixel } from './camera';
import type { MapStyle } from './recolour';

export interface MapMarker {
  id: string;
  point: Point;
  label: string;
  /** Centred on the point. `pins.tsx` has the usual ones. */
  children: ReactNode;
  /** A word or two beneath it. The label must say them too. */
  caption?: string;
  onPress?: () => void;
}

export interface MapCircle {
  centre: Point;
  metres: number;
}

export interface PlacedMarker extends MapMarker {
  offset: Pixel;
}

/** What the street map and the outline map both draw. */
export interface Drawing {
  camera: Camera;
  markers: readonly PlacedMarker[];
  line: readonly Point[];
  circles: readonly MapCircle[];
  /** The person has dragged or zoomed. */
  onMove: (camera: Camera) => void;
  onPress?: (point: Point) => void;
}

export interface StreetMapProps extends Drawing {
  mapStyle: MapStyle;
  isStill: boolean;
  isAnimated: boolean;
  onDrawn: () => void;
  onFailed: () => void;
}
