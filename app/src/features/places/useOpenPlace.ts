import { placePath } from '@friends/core/places/path';
import type { Place } from '@friends/core/places/place';
import { useGo } from '../../navigation/useGo';

export function useOpenPlace(): (place: Place) => void {
  const go = useGo();
  return (place) => go.toPath(placePath(place));
}
