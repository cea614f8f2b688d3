import { searchPlacesEndpoint } from '@friends/core/places/endpoints';
import { wordsIn } from '@friends/core/places/words';
import { serve } from '../http/serve';
import { Turns } from '../http/Turns';
import type { Duties, Services } from '../Services';
import { ownPlaceFinder } from './ownPlaceFinder';
import { searchTyped } from './searchTyped';

export function startPlaces({ http, devices, engine: { pool }, placeFinder }: Services): Duties {
  const finder = placeFinder ?? ownPlaceFinder(pool, http.log);
  const turns = new Turns();

  serve(http, searchPlacesEndpoint, async (search, request) => {
    const { personId } = await devices.authenticate(request);
    const [found, typed] = await turns.take(personId, () =>
      Promise.all([finder.find(search), searchTyped(pool, personId, wordsIn(search.text))]),
    );
    return { ...found, typed };
  });

  return { close: finder.close };
}
