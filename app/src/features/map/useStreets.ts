import type { Client } from '@friends/client/types';
import type { Result } from '@friends/core/api/endpoint';
import { type MapSource, mapSourceEndpoint } from '@friends/core/map/endpoints';
import type { Point } from '@friends/core/places/geo';
import { SECOND } from '@friends/core/time/durations';
import ky from 'ky';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useClient, useDevice } from '../../session/contexts';
import { loading, useAnswer } from '../../session/useAnswer';
import { useTheme } from '../../ui/theme';
import { type MapStyle, recolour } from './recolour';

/** How long the map may stay blank. Streets that arrive later still take the outlines' place. */
const PATIENCE = 4 * SECOND;

type Fetched = MapSource & { styleJson: string };
const fetched = new WeakMap<Client, Fetched>();

async function fetchStyle(client: Client, serverUrl: string): Promise<Result<Fetched>> {
  const known = fetched.get(client);
  if (known) return { ok: true, value: known };
  const source = await client.call(mapSourceEndpoint, {});
  if (!source.ok) return source;
  const style = await loading(() =>
    ky(new URL(source.value.styleUrl, serverUrl).href, { retry: 0 }).json(),
  )();
  if (!style.ok) return style;
  const value = { ...source.value, styleJson: JSON.stringify(style.value) };
  fetched.set(client, value);
  return { ok: true, value };
}

function covers({ bounds }: MapSource, points: readonly Point[]): boolean {
  if (!bounds) return true;
  const [west, south, east, north] = bounds;
  const isInside = ({ lat, lng }: Point): boolean =>
    lng >= west && lng <= east && lat >= south && lat <= north;
  return points.length > 0 && points.every(isInside);
}

interface Streets {
  /** `elsewhere`: the server's map doesn't reach these points. */
  state: 'loading' | 'drawn' | 'unavailable' | 'elsewhere';
  /** Set while a street map should be mounted, seen or not. */
  mapStyle: MapStyle | undefined;
  credit: string | undefined;
  onDrawn: () => void;
  onFailed: () => void;
  retry: () => void;
}

/** Whether there is a street map of these points. */
export function useStreets(points: readonly Point[]): Streets {
  const client = useClient();
  const { serverUrl, ports, onWake } = useDevice();
  const theme = useTheme();
  const answer = useAnswer(useCallback(() => fetchStyle(client, serverUrl), [client, serverUrl]));
  const source = answer.result?.ok ? answer.result.value : undefined;
  const mapStyle = useMemo(() => source && recolour(source.styleJson, theme), [source, theme]);

  const [tiles, setTiles] = useState<'loading' | 'slow' | 'drawn' | 'failed'>('loading');
  const isElsewhere = source !== undefined && !covers(source, points);
  if (isElsewhere && tiles !== 'loading') setTiles('loading');
  const isWaiting = tiles === 'loading' && !isElsewhere;
  useEffect(
    () => (isWaiting ? ports.clock.after(PATIENCE, () => setTiles('slow')) : undefined),
    [isWaiting, ports],
  );
  useEffect(() => (tiles === 'failed' ? onWake(() => setTiles('loading')) : undefined), [onWake, tiles]);

  const isUnavailable = tiles === 'slow' || tiles === 'failed' || answer.result?.ok === false;
  return {
    state: isElsewhere ? 'elsewhere' : isUnavailable ? 'unavailable' : tiles,
    mapStyle: isElsewhere || tiles === 'failed' ? undefined : mapStyle,
    credit: source?.credit,
    onDrawn: () => setTiles((was) => (was === 'failed' ? was : 'drawn')),
    onFailed: () => setTiles('failed'),
    retry() {
      answer.retry();
      setTiles('loading');
    },
  };
}
