import { mapSourceEndpoint } from '@friends/core/map/endpoints';
import { serve } from '../http/serve';
import type { Services } from '../Services';

export function serveMapSource({ http, devices, settings }: Services): void {
  serve(http, mapSourceEndpoint, async (_, request) => {
    // The address may hold a paid key.
    await devices.authenticate(request);
    return settings.map;
  });
}
