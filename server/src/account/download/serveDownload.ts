import {
  DOWNLOAD_NAME,
  DOWNLOAD_PATH,
  DOWNLOADS_PER_HOUR,
  mayDownloadEndpoint,
} from '@friends/core/account/endpoints';
import type { PersonId } from '@friends/core/ids';
import { HOUR } from '@friends/core/time/durations';
import { sendZip, type ZipEntry, ZIP_ROUTE } from '../../files/sendZip';
import { createRateLimits, type Limit } from '../../http/rateLimits';
import { serve } from '../../http/serve';
import type { Services } from '../../Services';
import { Download } from './Download';

const limitsOf = (personId: PersonId): Limit[] => [
  { key: `downloads by ${personId}`, max: DOWNLOADS_PER_HOUR, period: HOUR },
];

export function serveDownload(services: Services): void {
  const { http, db, devices, settings, clock } = services;
  const rateLimits = createRateLimits({ db, secret: settings.secret, clock });

  serve(http, mayDownloadEndpoint, async (_input, request) => {
    const limits = limitsOf((await devices.authenticate(request)).personId);
    await rateLimits.spend(limits);
    await rateLimits.refund(limits);
    return null;
  });

  http.get(DOWNLOAD_PATH, ZIP_ROUTE, async (request, reply) => {
    const { personId } = await devices.authenticate(request);
    await rateLimits.spend(limitsOf(personId));
    // Breaks off once the device is signed out. A deletion would otherwise leave a zip that only looks whole.
    async function* whileSignedIn(): AsyncGenerator<ZipEntry> {
      for await (const entry of new Download(services, personId).entries()) {
        yield entry;
        await devices.authenticate(request);
      }
    }
    return sendZip(reply, DOWNLOAD_NAME, whileSignedIn());
  });
}
