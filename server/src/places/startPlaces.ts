import { searchCitiesEndpoint, searchPlacesEndpoint } from '@friends/core/places/endpoints';
import { wordsIn } from '@friends/core/places/words';
import { serve } from '../http/serve';
import { Turns } from '../http/Turns';
import type { Duties, Services } from '../Services';
import { searchTyped } from './searchTyped';

export function startPlaces({ http, devices, engine, createPlaceFinder }: Services): Duties {
  const finder = createPlaceFinder(engine);
  const turns = new Turns();

  serve(http, searchPlacesEndpoint, async (search, request) => {
    const { personId } = await devices.authenticate(request);
    const [places, typed] = await turns.take(personId, () =>
      Promise.all([finder.findPlaces(search), searchTyped(engine.pool, personId, wordsIn(search.text))]),
    );
    return { places, typed };
  });

  serve(http, searchCitiesEndpoint, async (search, request) => {
    await devices.authenticate(request);
    return finder.findCities(search);
  });

  return { close: finder.close };
}
