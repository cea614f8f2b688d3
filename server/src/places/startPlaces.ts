import { searchPlacesEndpoint } from '@friends/core/places/endpoints';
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
    const [found, typed] = await turns.take(personId, () =>
      Promise.all([finder.find(search), searchTyped(engine.pool, personId, wordsIn(search.text))]),
    );
    return { ...found, typed };
  });

  return { close: finder.close };
}
