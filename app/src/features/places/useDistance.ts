import { metresBetween, type Point } from '@friends/core/places/geo';
import { useDevice } from '../../session/contexts';
import { wordDistance } from '../../wording/distances';

/** In words, if both ends are known. */
export function useDistance(from: Point | undefined, to: Point | undefined): string | undefined {
  const { region } = useDevice().locale;
  return from && to && wordDistance(metresBetween(from, to), region);
}
