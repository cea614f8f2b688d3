import { z } from 'zod';
import { defineEndpoint } from '../api/endpoint';

export interface MapSource {
  /** A MapLibre style: a whole address, or a path on this server. */
  styleUrl: string;
  credit: string;
  /** Absent if the style covers the world. */
  bounds?: [west: number, south: number, east: number, north: number];
}

export const mapSourceEndpoint = defineEndpoint('/api/map/source', z.object({})).answers<MapSource>();
