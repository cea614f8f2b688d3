import type { ApiError } from '@friends/core/api/endpoint';
import { type FoundPlaces, searchPlacesEndpoint } from '@friends/core/places/endpoints';
import { metresBetween, type Point } from '@friends/core/places/geo';
import { useCallback, useEffect, useState } from 'react';
import { useClient, useDevice } from '../../session/contexts';
import { useAnswer } from '../../session/useAnswer';

const TYPING_PAUSE_MS = 150;
/** A position wanders, and the list must not change under a finger for that. */
const WORTH_ASKING_AGAIN_METRES = 100;
const NOTHING: FoundPlaces = { places: [], cities: [], typed: [] };

interface Searching {
  /** While a name is being typed, the answer to its start stays until the next is there. */
  found: FoundPlaces;
  isWaiting: boolean;
  error: ApiError | undefined;
  retry: () => void;
}

export function usePlaceSearch(typed: string, position: Point | undefined): Searching {
  const client = useClient();
  const { clock } = useDevice().ports;
  const [text, setText] = useState(typed);
  useEffect(() => clock.after(TYPING_PAUSE_MS, () => setText(typed)), [clock, typed]);
  const [near, setNear] = useState(position);
  if (position && (!near || metresBetween(near, position) > WORTH_ASKING_AGAIN_METRES)) setNear(position);

  const { result, retry } = useAnswer(
    useCallback(() => client.call(searchPlacesEndpoint, { text, near }), [client, near, text]),
  );
  const [last, setLast] = useState({ text, result });
  if (result && result !== last.result) setLast({ text, result });
  const stillApplies = last.text ? typed.startsWith(last.text) : !typed;
  return {
    found: stillApplies && last.result?.ok ? last.result.value : NOTHING,
    isWaiting: !result || text !== typed,
    error: last.result?.ok ? undefined : last.result?.error,
    retry,
  };
}
