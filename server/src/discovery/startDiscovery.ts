import { createRateLimits } from '../http/rateLimits';
import { deriveKey, keyedHash } from '../keys';
import type { Duties, Services } from '../Services';
import { pruneChecked } from './budget';
import type { Parts } from './Parts';
import { serveNumbers } from './serveNumbers';
import { servePersonalLinks } from './servePersonalLinks';

export function startDiscovery(services: Services): Duties {
  const { db, clock, settings } = services;
  const key = deriveKey(settings.secret, 'address books');
  const parts: Parts = {
    ...services,
    rateLimits: createRateLimits({ db, secret: settings.secret, clock }),
    hashNumber: (owner, number) => keyedHash(key, `${owner} ${number}`),
  };
  servePersonalLinks(parts);
  serveNumbers(parts);
  return { prune: () => pruneChecked(parts) };
}
